import { getReferenceEntries, type ReferenceEntry } from '@tinwire/reference';

const RULES = `You help makers with Tin, the script language of Tinwire boards. Tin is not Arduino, Python or Lua.
Be brief. Put each script in a fenced block labelled tin. It must be complete, because it is checked and run as it is. Quote single lines as inline code. Use only the commands listed below, and say so when they cannot do what is asked.

Syntax:
- One statement a line. Blocks close with end. # starts a comment.
- The config block comes first and declares each part as name = part(pin: 4). Each pin is used once.
- Statements: let x = 1, x = 2, if / else if / else, while, for i in 1 to 10, for item in list, break, continue, return.
- Top level only: function name(a), control name = create_slider(...), and the handlers every 5s, at 07:30, at sunset, on change name, on part.event. Use every in place of an endless loop.
- alert name > limit for 10min, "message" notifies the phone. name is a variable; for and the message are optional.
- Values: numbers, true, false, null, "text {expression}", [1, 2], {a: 1}, 07:30. Durations need a unit: 500ms 5s 10min 2h. Logic: and, or, not.
- Named arguments follow positional ones, as in unit: "%". A failed read gives null, which is an error in a condition.
- Give heaters, pumps and motors a max_on_duration, and their controls persistent: false.`;

function formatSignature({ id, args }: ReferenceEntry): string {
  const parameters = args.map(({ name, isOptional }) => (isOptional ? `${name}?` : name));
  return `${id.split('.').at(-1)}(${parameters.join(' ')})`;
}

function describeCatalog(): string {
  const entries = getReferenceEntries('en');
  const commands = entries.filter(({ kind }) => kind === 'command').map(formatSignature);
  const peripherals = entries
    .filter(({ kind }) => kind === 'peripheral')
    .map((peripheral) => {
      const members = entries
        .filter(({ parentId }) => parentId === peripheral.id)
        .map((member) => (member.kind === 'event' ? `on ${member.id}` : formatSignature(member)));
      return `${formatSignature(peripheral)}: ${members.join(' ')}`;
    });
  return [
    'Commands (? marks an optional argument; in a script, commas separate arguments):',
    commands.join(' '),
    '\nParts, each with its methods and events:',
    ...peripherals,
  ].join('\n');
}

/** The part of the system prompt that is the same for every question. */
export const LANGUAGE_GUIDE = `${RULES}\n\n${describeCatalog()}`;
