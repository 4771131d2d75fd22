export const keywords = {
  config: {
    summary: 'Declares the parts that are wired to the board',
    details:
      'It comes first in the script. Each line gives a part a name and says which pins it uses. A pin can be used only once.',
    terms: 'wiring setup hardware peripheral',
  },
  let: {
    summary: 'Creates a variable',
    details:
      'Outside any block, the whole script can use it. Inside a block, it lasts until that block’s `end`. To change it later, leave out `let`.',
    terms: 'assign define global',
  },
  control: {
    summary: 'Creates a variable that you change from the dashboard',
    details:
      'It gets a tile of its own and keeps its value through restarts and power cuts. When the script assigns it, the tile follows.',
    terms: 'remote setting widget',
  },
  every: {
    summary: 'Repeats a block at a fixed interval',
    details:
      'The block runs once at the start and then on every period, without drifting. If it is still busy when the next run is due, that run is skipped.',
    terms: 'timer periodic schedule loop',
  },
  at: {
    summary: 'Runs a block each day at a set time',
    details:
      'It follows your time zone, and waits until the board knows the time. `sunrise` and `sunset` need `set_location`. For a schedule that must survive a power cut, use `is_time_between`.',
    terms: 'daily schedule clock dawn dusk',
  },
  on: {
    summary: 'Runs a block when a control changes or a part reports an event',
    details:
      '`on change` also runs once at the start, so that outputs match their tiles. Each part’s page lists its events.',
    terms: 'trigger handler interrupt react',
  },
  alert: {
    summary: 'Sends a notification when a value crosses a limit',
    details:
      'It reaches your phone even when the app is closed. It fires again only after the value has come back across the limit, and at most once a minute.',
    terms: 'push alarm warning threshold notify',
  },
  if: {
    summary: 'Runs a block only when a condition is true',
    details:
      'Compare with `==`, `!=`, `<`, `<=`, `>` or `>=`. A condition that is `null`, as after a failed sensor read, stops this run with an error.',
    terms: 'decide compare branch',
  },
  else: {
    summary: 'Runs when no condition above it was true',
    details: 'Use `else if` to test another condition. One `end` closes the whole chain.',
    terms: 'otherwise',
  },
  for: {
    summary: 'Repeats a block for each number or list item',
    details: 'A range includes both ends: `1 to 3` gives 1, 2 and 3.',
    terms: 'loop count iterate',
  },
  while: {
    summary: 'Repeats a block as long as a condition is true',
    details:
      'Other blocks keep running in the meantime. To repeat something for ever, `every` is simpler.',
    terms: 'loop until',
  },
  break: { summary: 'Leaves a loop early', terms: 'stop exit' },
  continue: { summary: 'Skips to the next round of a loop' },
  function: {
    summary: 'Defines a command of your own',
    details: 'Define it outside any block, then call it from anywhere in the script.',
    terms: 'subroutine procedure reuse',
  },
  return: {
    summary: 'Leaves a function and gives back a result',
    details: 'In an `every`, `at` or `on` block it ends this run.',
  },
  end: {
    summary: 'Closes a block',
    details:
      'Every block needs one. Indentation makes a script easier to read, but has no meaning.',
  },
  comment: {
    summary: 'A note that the board ignores',
    details: 'It runs from `#` to the end of the line.',
    terms: 'remark',
  },
  operators: {
    summary: 'Calculate with numbers and compare them',
    details:
      'Decimals are written with a point. `%` gives the remainder of a division. `&`, `|`, `^`, `<<` and `>>` work on bits.',
    terms: 'add subtract multiply divide modulo equal hex',
  },
  string: {
    summary: 'Text, with values filled in between braces',
    details:
      'A number in braces shows at most two decimals. Write `\\n` for a new line, `\\"` for a quote and `\\{` for a brace.',
    terms: 'interpolation join concatenate',
  },
  duration: {
    summary: 'A length of time with its unit',
    details:
      'The units are `ms`, `s`, `min` and `h`. Multiply a number by a unit to get a duration, and divide by one to get a number.',
    terms: 'milliseconds seconds minutes hours',
  },
  list: {
    summary: 'Several values in order',
    details: 'The first item has the index 0.',
    terms: 'array',
  },
  map: {
    summary: 'Values that you look up by name',
    details: 'Keys are case-sensitive. A key that does not exist gives `null`.',
    terms: 'dictionary object field json',
  },
  true: { summary: 'The value for yes or on', terms: 'boolean' },
  false: { summary: 'The value for no or off', terms: 'boolean' },
  null: {
    summary: 'A missing value',
    details:
      'A failed sensor read or web request gives `null`, and so does any calculation with it. Publishing it stores nothing. In a condition or for an output it is an error that puts the outputs in their safe state, so test with `== null` first.',
    terms: 'nothing empty failed error',
  },
  and: { summary: 'True when both conditions are true', terms: 'logic' },
  or: { summary: 'True when at least one condition is true', terms: 'logic either' },
  not: {
    summary: 'Turns true into false, and false into true',
    terms: 'logic negate invert opposite',
  },
};
