import { parseScript, PERIPHERALS, type PeripheralType } from '@tinwire/language';

/** The statements that show a method, by `method` or `type.method`. `part` stands for its owner. */
const METHOD_STATEMENTS: Readonly<Record<string, string>> = {
  set_state: 'part.set_state(true)\nsleep(2s)\npart.set_state(false)',
  toggle_state: 'every 5s\n  part.toggle_state()\nend',
  get_state: 'part.set_state(true)\nprint(part.get_state())',
  set_level: 'for level in 0 to 100\n  part.set_level(level)\n  sleep(20ms)\nend',
  set_angle: 'part.set_angle(0)\nsleep(1s)\npart.set_angle(90)',
  set_speed: 'part.set_speed(60)\nsleep(2s)\npart.set_speed(0)',
  play_tone: 'part.play_tone(440, 500ms)',
  turn_off: 'part.play_tone(440, 500ms)\npart.turn_off()',
  'pwm.turn_off': 'part.set_level(50)\nsleep(2s)\npart.turn_off()',
  'servo.turn_off': 'part.set_angle(90)\nsleep(1s)\npart.turn_off()',
  'motor.turn_off': 'part.set_speed(-60)\nsleep(2s)\npart.turn_off()',
  reset_count: 'every 1min\n  print(part.read_count())\n  part.reset_count()\nend',
  write_bytes: 'part.write_bytes([0x01, 0x80])',
  'i2c.write_bytes':
    'for address in part.scan_addresses()\n  part.write_bytes(address, [0x00])\nend',
  'i2c.read_bytes':
    'for address in part.scan_addresses()\n  print(part.read_bytes(address, 2))\nend',
  read_register:
    'for address in part.scan_addresses()\n  print(part.read_register(address, 0xD0))\nend',
  'spi.read_bytes': 'print(part.read_bytes(2))',
  transfer_bytes: 'print(part.transfer_bytes([1, 128, 0]))',
  write_text: 'part.write_text("AT\\n")',
  read_line: 'on part.line\n  print(part.read_line())\nend',
  read_position:
    'every 10s\n  let here = part.read_position()\n  publish_value("position", here)\nend',
  draw_text: 'part.draw_text("Tin", x: 2, y: 0)',
  draw_pixel: 'part.draw_pixel(3, 5)',
  'led_strip.draw_pixel': 'part.draw_pixel(0, "red")\npart.draw_pixel(1, "#0080FF")',
  draw_line: 'part.draw_line(0, 0, 31, 7)',
  draw_rectangle: 'part.draw_rectangle(0, 0, 32, 8)',
  fill_color: 'part.fill_color("white")',
  clear_pixels: 'part.fill_color("white")\nsleep(1s)\npart.clear_pixels()',
  fill_rainbow: 'every 50ms\n  part.fill_rainbow(get_uptime() / 20ms)\nend',
  set_brightness: 'part.fill_color("white")\npart.set_brightness(10)',
  scroll_text: 'part.scroll_text("Tinwire")',
  play_file: 'at 07:30\n  part.play_file("alarm.wav")\nend',
  set_volume: 'part.set_volume(80)\npart.play_tone(440, 500ms)',
  save_photo: 'part.save_photo("photo.jpg")',
};

/** The config block of the peripheral's example, whose last line declares the peripheral. */
export function parseExampleConfig(type: PeripheralType) {
  const { example } = PERIPHERALS[type];
  const [config] = parseScript(example);
  const declarations = config?.kind === 'config' ? config.declarations : [];
  const partName = declarations.at(-1)?.name.text;
  if (!config || !partName) {
    throw new Error(`the example of ${type} must start with a config block`);
  }
  return { text: example.slice(0, config.end), declarations, partName };
}

type ExampleConfig = ReturnType<typeof parseExampleConfig>;

export function createMethodExample(config: ExampleConfig, type: string, method: string): string {
  const statements =
    METHOD_STATEMENTS[`${type}.${method}`] ??
    METHOD_STATEMENTS[method] ??
    `every 10s\n  print(part.${method}())\nend`;
  return `${config.text}\n\n${statements.replaceAll('part.', `${config.partName}.`)}`;
}

export function createEventExample(config: ExampleConfig, event: string): string {
  return `${config.text}\n\non ${config.partName}.${event}\n  print("${event}")\nend`;
}
