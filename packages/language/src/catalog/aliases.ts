import type { CommandName } from './commands';
import type { PeripheralType } from './peripherals';

/** What Arduino, Python and JavaScript call a command. These are suggested, never accepted. */
export const COMMAND_ALIASES: Readonly<Record<string, CommandName>> = {
  delay: 'sleep',
  wait: 'sleep',
  millis: 'get_uptime',
  now: 'get_timestamp',
  println: 'print',
  log: 'print',
  len: 'get_length',
  str: 'format_number',
  int: 'floor',
  float: 'parse_number',
  push: 'append_item',
  map: 'map_range',
  constrain: 'clamp',
  average: 'compute_mean',
  restart: 'reboot_device',
};

/** What shops and other libraries call a peripheral. */
export const PERIPHERAL_ALIASES: Readonly<Record<string, PeripheralType>> = {
  led: 'output',
  switch: 'input',
  pir: 'input',
  adc: 'analog',
  potentiometer: 'analog',
  serial: 'uart',
  neopixel: 'led_strip',
  ws2812: 'led_strip',
  ws2812b: 'led_strip',
  oled: 'ssd1306',
  tft: 'st7789',
  ultrasonic: 'hcsr04',
  am2302: 'dht22',
};
