export const en = {
  /** Words that occur in questions about anything, beyond the language's usual stop words. */
  stopWords:
    'board esp32 tin pin pins script code program write make build create want need please help explain tell use using work works mean get like turn measure read sensor phone detect',
  /** The words with which people ask for the example of a reference entry. */
  entryTerms: {
    alert: 'alarm notification notify warn temperature aquarium',
    at: 'sunset sunrise lamp light evening',
    is_time_between: 'timer schedule lamp light morning daily day',
    format_time: 'clock date time',
    fetch_json: 'api price bitcoin',
    save_value: 'remember reboot restart',
    counter: 'pulse rain',
    relay: 'relay pump lamp light socket appliance safe fan',
    pwm: 'dim dimmable led',
    servo: 'servo feed feeder flap',
    input: 'motion movement presence intruder flood mailbox garage',
    ds18b20: 'temperature pool aquarium',
    sht3x: 'humidity damp mould',
    bme280: 'station pressure',
    ina219: 'current consumption power',
    hcsr04: 'distance parking',
    ssd1306: 'display oled',
    camera: 'camera photo',
    max31855: 'bbq barbecue oven kiln',
    buzzer: 'beep melody',
  },
  labelled: (label: string, text: string) => `${label}: ${text}`,
  atLine: (line: number, text: string) => `Line ${line}: ${text}`,
  omitted: (count: number) => `… and ${count} more`,
  seeAlso: 'See also',
  notInReference: (names: string) => `The reference has nothing on ${names}.`,
  noScript: 'There is no script to look at. Paste one here, or choose a board that has one.',
  write: {
    closest: (title: string) => `The closest example is ${title}.`,
    notTailored: (chip: string) =>
      `Its pins suit an ${chip}. Pins and numbers from your question are not filled in.`,
    deleteParts: 'Delete the lines of any part that you do not have.',
    unsupported: 'It cannot run on your board.',
    noMatch:
      'No example is close to that. Name the part, such as DS18B20, relay or servo, or say what to measure or switch.',
    notFound: (words: string) => `The search found nothing for “${words}”.`,
    partialMatch: 'The example may not do what you asked.',
    notClose: 'No example is close to your question as a whole.',
    askInstead: (words: string, title: string) => `Ask for “${words}” to get the example ${title}.`,
    adjust: 'Lines to adjust',
    adjustments: {
      pins: 'the pins that you wired',
      alert: 'when to alert you, and the message',
      location: 'your coordinates',
      url: 'your web address',
      time: 'the time of day',
      threshold: 'the threshold',
      range: 'the slider’s start and range',
      text: 'the text',
    },
  },
  explain: {
    /** In lower case, without accents. */
    scriptWords: ['script', 'code', 'program', 'this'],
    noMatch:
      'No entry in the reference matches that. Name a command or a part, such as `alert` or `relay`, or paste a script.',
    closest: 'This is the closest entry in the reference.',
    optional: 'optional',
    arguments: 'Arguments',
    result: 'Result',
    members: 'Commands and events',
    wiring: 'Wiring',
    walkthrough: 'This is what the script does, from top to bottom.',
    fromLine: (line: number) => `From line ${line}`,
    ownFunction: 'Calls a function by its name',
    assignment: 'Gives the variable a new value',
    unreadable: 'The script has errors that keep it from being read. Try Fix first.',
  },
  fix: {
    applied: 'Corrections',
    remaining: 'For you to check',
    deviceErrors: 'The board recently reported',
    rewire: 'A pin has changed. Move its wire before you send the script.',
    tooLong:
      'The script is too long to repeat here. The Editor offers each correction in its list of problems.',
    noQuickFix: 'The checker has no automatic correction for this script.',
    noErrors: 'The checker finds no errors in the script.',
    debuggingAdvice:
      'It cannot tell whether the script does what you meant. Add `print(value)` where you are unsure, and watch the Terminal.',
  },
};

export type AssistantTexts = typeof en;
