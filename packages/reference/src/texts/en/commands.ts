export const commands = {
  publish_value: {
    summary: 'Shows a value on the dashboard',
    details:
      'The first value creates a tile. Every value is stored, so you can open its chart later. While the board is offline, it holds values back and sends them when it reconnects.',
    terms: 'send telemetry chart graph gauge tile record',
  },
  create_slider: {
    summary: 'Adds a slider to the dashboard',
    details: 'Write it after `control name =`. The variable always holds the slider’s number.',
    terms: 'setpoint dimmer knob adjust',
  },
  create_switch: {
    summary: 'Adds an on/off switch to the dashboard',
    details:
      'Write it after `control name =`. For a pump or a motor, add `persistent: false`, so that a power cut cannot turn it back on.',
    terms: 'toggle button',
  },
  create_text_input: {
    summary: 'Adds a text field to the dashboard',
    details: 'Write it after `control name =`. The variable holds what you last typed.',
    terms: 'message type',
  },
  create_position: {
    summary: 'Makes a position from latitude and longitude',
    details: 'Publish it to get a map tile with a track. Read its parts with `.lat` and `.lon`.',
    terms: 'map location coordinates track',
  },
  print: {
    summary: 'Writes a line to the terminal',
    details: 'Several values are joined with spaces.',
    terms: 'debug console serial monitor',
  },
  get_status: {
    summary: 'The board’s chip, firmware, memory and Wi-Fi signal',
    details:
      'The map has the keys `chip`, `firmware`, `uptime_s`, `free_memory_kb`, `wifi_dbm` and `time`.',
    terms: 'wifi rssi health version',
  },
  reboot_device: {
    summary: 'Restarts the board',
    details: 'The script then starts again from its first line.',
    terms: 'reset',
  },
  sleep: {
    summary: 'Waits before the next line',
    details:
      'Only this block waits. The other blocks, the dashboard and the terminal keep working.',
    terms: 'pause',
  },
  get_uptime: {
    summary: 'The time since the board started',
    details: 'Divide it by a unit such as `1s` to get a number. It never rolls over.',
    terms: 'elapsed stopwatch',
  },
  get_timestamp: {
    summary: 'The current time in milliseconds since 1970',
    details: 'It is `null` until the board knows the time.',
    terms: 'unix epoch clock',
  },
  get_hour: {
    summary: 'The current hour, from 0 to 23',
    details: 'It follows your time zone, and is `null` until the board knows the time.',
    terms: 'clock time',
  },
  get_minute: {
    summary: 'The current minute, from 0 to 59',
    details: 'It is `null` until the board knows the time.',
    terms: 'clock time',
  },
  get_weekday: {
    summary: 'The day of the week: Monday is 1, Sunday is 7',
    details: 'It is `null` until the board knows the time.',
    terms: 'weekend date',
  },
  format_time: {
    summary: 'Writes the date or time as text',
    details: 'It follows your time zone, and is `null` until the board knows the time.',
    terms: 'clock year month day',
  },
  is_time_between: {
    summary: 'Whether the time of day is within a period',
    details:
      'The period may cross midnight. Asked in an `every` block, it is right again after a power cut. It is `false` until the board knows the time.',
    terms: 'schedule night timer',
  },
  set_location: {
    summary: 'Says where the board is, for sunrise and sunset',
    details: 'Call it once, outside any block. The nearest town is close enough.',
    terms: 'sun',
  },
  abs: { summary: 'A number without its sign', terms: 'absolute difference' },
  round: { summary: 'Rounds to the nearest number', terms: 'decimals precision' },
  floor: { summary: 'Rounds down to a whole number', terms: 'integer' },
  ceil: { summary: 'Rounds up to a whole number', terms: 'integer' },
  min: { summary: 'The smallest of several values', terms: 'minimum lowest' },
  max: { summary: 'The largest of several values', terms: 'maximum highest' },
  clamp: { summary: 'Keeps a value between two limits', terms: 'restrict' },
  sqrt: { summary: 'The square root of a number', details: 'A negative number gives `null`.' },
  pow: { summary: 'Raises a number to a power', terms: 'exponent square' },
  sin: { summary: 'The sine of an angle', terms: 'wave trigonometry' },
  cos: { summary: 'The cosine of an angle', terms: 'wave trigonometry' },
  random: {
    summary: 'A random number',
    details: 'It has decimals, and is always less than `max`. Use `floor` for a whole number.',
    terms: 'dice chance',
  },
  map_range: {
    summary: 'Converts a value from one range to another',
    details:
      'A value outside the first range lands outside the second. Use `clamp` to prevent that.',
    terms: 'scale percent calibrate',
  },
  compute_mean: {
    summary: 'The average of a list of numbers',
    details: 'An empty list, or one that holds `null`, gives `null`.',
    terms: 'smooth filter',
  },
  get_length: { summary: 'The number of characters or items', terms: 'size count' },
  format_number: {
    summary: 'Writes a number as text with fixed decimals',
    terms: 'convert string',
  },
  parse_number: {
    summary: 'Reads a number from text',
    details: 'A decimal comma works too. Text that is not a number gives `null`.',
    terms: 'convert',
  },
  split_string: { summary: 'Splits text into a list of pieces', terms: 'separate csv' },
  slice_string: {
    summary: 'Cuts a piece out of a text',
    details: 'Positions count from 0. A negative one counts from the end.',
    terms: 'substring',
  },
  append_item: {
    summary: 'Adds an item to the end of a list',
    details:
      'A list that grows for ever fills the board’s memory. Drop old items with `remove_item`.',
  },
  remove_item: { summary: 'Takes an item out of a list and gives it back', terms: 'delete pop' },
  fetch_json: {
    summary: 'Gets data from a web API',
    details:
      'The board asks by itself, without your phone. A request that fails, takes over 10 seconds or returns over 16 KB gives `null`, and the terminal says why.',
    terms: 'http https request internet weather download',
  },
  fetch_text: {
    summary: 'Gets text from a web address',
    details: 'A request that fails gives `null`, and the terminal says why.',
    terms: 'http https request internet download',
  },
  post_json: {
    summary: 'Sends data to a web address',
    details: 'It gives the server’s answer, or `null` if the request failed.',
    terms: 'http https webhook request upload',
  },
  save_value: {
    summary: 'Remembers a value across restarts',
    details: 'It is kept in the board’s flash memory. Saving `null` forgets it.',
    terms: 'store persist eeprom preferences',
  },
  load_value: {
    summary: 'Gets a value that was saved earlier',
    terms: 'restore eeprom preferences',
  },
  read_file: {
    summary: 'Reads a text file on the board',
    details: 'A file that does not exist gives `null`.',
  },
  write_file: {
    summary: 'Writes a text file on the board',
    details: 'It replaces a file of the same name. You can open the file under Files.',
  },
  append_file: {
    summary: 'Adds text to the end of a file',
    details: 'It creates the file if needed. End each row with `\\n`.',
    terms: 'log csv',
  },
};
