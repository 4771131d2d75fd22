export const peripherals = {
  output: {
    summary: 'A pin that switches on and off, such as for an LED',
    wiring:
      'The LED’s long leg is its + side. A pin gives 3.3 V and about 20 mA: switch anything larger through a relay or a transistor.',
    terms: 'digital gpio blink light',
  },
  relay: {
    summary: 'Switches a pump, a heater, a fan or a lamp',
    wiring:
      'Use a relay module that accepts a 3.3 V signal. If it is on when it should be off, add `inverted: true`. Leave mains wiring to an electrician.',
    terms: 'valve solenoid mosfet light',
  },
  pwm: {
    summary: 'Dims an LED or sets the speed of a fan',
    wiring:
      'One small LED can sit on the pin, with its resistor. A strip or a fan needs a MOSFET module and its own supply.',
    terms: 'dimmer fade brightness duty',
  },
  servo: {
    summary: 'A servo motor that turns to an angle',
    wiring:
      'The signal wire is orange or yellow, + is red and − is brown or black. A large servo needs its own 5 V supply, with its ground joined to the board’s.',
    terms: 'sg90 mg996 arm',
  },
  buzzer: {
    summary: 'Plays beeps and simple melodies',
    wiring:
      'Use a passive piezo buzzer. An active one has a fixed pitch: declare that as an `output`.',
    terms: 'sound tone alarm piezo',
  },
  motor: {
    summary: 'A DC motor that runs both ways, on an H-bridge',
    wiring:
      'The motor goes on the outputs of a driver such as a DRV8833, never on the board. Give the driver its own supply, with its ground joined to the board’s.',
    terms: 'wheel robot l298n drv8833 tb6612',
  },
  input: {
    summary: 'An on/off signal, such as a motion sensor or a door contact',
    wiring:
      'The signal must not exceed 3.3 V. For a contact between the pin and ground, add `pull: "up"` and `inverted: true`.',
    terms: 'digital gpio reed float',
  },
  button: {
    summary: 'A push button',
    wiring: 'It goes between the pin and ground, and needs no resistor.',
    terms: 'key press click doorbell',
  },
  counter: {
    summary: 'Counts pulses, as from a flow meter or a rain gauge',
    wiring:
      'The signal must not exceed 3.3 V. A sensor with a plain contact goes between the pin and ground.',
    terms: 'rpm wind anemometer water',
  },
  analog: {
    summary: 'Measures a voltage, as from a knob or a soil moisture probe',
    wiring:
      'The pin takes at most 3.3 V. Measure a higher voltage through a divider of two resistors.',
    terms: 'battery ldr',
  },
  i2c: {
    summary: 'A two-wire bus that several sensors and displays share',
    wiring:
      'All parts go on the same two wires, each with its own address. Most modules bring the pull-up resistors that the bus needs.',
    terms: 'wire sda scl qwiic',
  },
  spi: {
    summary: 'A fast bus for displays and converters',
    wiring:
      'Parts share SCK, MOSI and MISO, and each has a CS pin of its own. Leave out a line that no part uses.',
    terms: 'mosi miso sck',
  },
  uart: {
    summary: 'A serial link to another device',
    wiring:
      'The wires cross: one side’s TX goes to the other’s RX. Both sides must use 3.3 V signals and the same baud rate.',
    terms: 'rx tx baud modem',
  },
  bme280: {
    summary: 'Temperature, humidity and air pressure sensor',
    wiring:
      'Keep it a little away from the board, which gets warm. If it is not found, try `address: 0x77`. The similar BMP280 has no humidity.',
    terms: 'bmp280 barometer weather climate',
  },
  sht3x: {
    summary: 'Precise temperature and humidity sensor',
    wiring: 'With its ADDR pin on 3.3 V, use `address: 0x45`.',
    terms: 'sht30 sht31 sht35 hygrometer climate',
  },
  aht20: {
    summary: 'Low-cost temperature and humidity sensor',
    wiring: 'Its address is fixed, so each bus takes one.',
    terms: 'aht21 dht20 hygrometer climate',
  },
  bh1750: {
    summary: 'Light sensor that measures in lux',
    wiring: 'With its ADDR pin on 3.3 V, use `address: 0x5C`.',
    terms: 'brightness daylight',
  },
  scd4x: {
    summary: 'CO₂ sensor, with temperature and humidity',
    wiring: 'It measures every 5 seconds. Keep it out of sunlight and draughts.',
    terms: 'co2 scd40 scd41 air quality carbon',
  },
  ina219: {
    summary: 'Measures DC voltage, current and power',
    wiring:
      'Put it in the load’s + wire: VIN+ to the supply and VIN− to the load, and join the grounds. It takes up to 26 V DC, never mains.',
    terms: 'battery solar watt ampere energy',
  },
  mpu6050: {
    summary: 'Senses tilt, acceleration, rotation and vibration',
    wiring: 'Fix it firmly to what it measures. With its AD0 pin on 3.3 V, use `address: 0x69`.',
    terms: 'accelerometer gyroscope imu motion',
  },
  max31855: {
    summary: 'Thermocouple for very high temperatures',
    wiring:
      'It takes a type K probe. If the reading falls as the probe warms, swap the probe’s two wires.',
    terms: 'oven kiln grill',
  },
  ds18b20: {
    summary: 'Temperature probe, also sold waterproof',
    wiring: 'Add a 4.7 kΩ resistor between DQ and 3.3 V. Several probes can share one pin.',
    terms: 'thermometer freezer fridge water onewire dallas',
  },
  dht22: {
    summary: 'Temperature and humidity sensor on one pin',
    wiring:
      'A bare sensor needs a 10 kΩ resistor between DATA and 3.3 V; a module has it already. It measures every 2 seconds at most.',
    terms: 'hygrometer climate',
  },
  hcsr04: {
    summary: 'Ultrasonic distance sensor, up to 4 m',
    wiring:
      'ECHO gives 5 V, too much for the board. Connect it through 1 kΩ, and add 2 kΩ from the board’s pin to ground.',
    terms: 'sonar range tank level obstacle',
  },
  gps: {
    summary: 'Satellite receiver for position and speed',
    wiring:
      'It needs a view of the sky. The first fix can take minutes, and until then the position is `null`.',
    terms: 'location tracker map nmea gnss',
  },
  ssd1306: {
    summary: 'Small one-colour OLED display',
    wiring:
      'It is 128 pixels wide. Check the labels on your module: some have VCC and GND the other way round.',
    terms: 'screen',
  },
  st7789: {
    summary: 'Colour TFT display',
    wiring:
      'Many modules label SCK as SCL and MOSI as SDA, although they use SPI. Leave out `cs` if yours has no such pin.',
    terms: 'screen lcd color',
  },
  led_strip: {
    summary: 'A strip or ring of WS2812 colour LEDs',
    wiring:
      'Connect the end marked DIN. Each LED draws up to 60 mA, so a long strip needs its own 5 V supply, with its ground joined to the board’s.',
    terms: 'rgb light color',
  },
  led_matrix: {
    summary: 'A panel of WS2812 colour LEDs, for scrolling text',
    wiring:
      'A panel can draw several amperes, so give it its own 5 V supply, with its ground joined to the board’s. If the picture is scrambled, try another `layout`.',
    terms: 'sign marquee rgb',
  },
  max7219: {
    summary: 'A row of one-colour 8×8 LED modules',
    wiring: 'Connect the end marked DIN. If the text is upside down, add `flipped: true`.',
    terms: 'matrix sign marquee display',
  },
  speaker: {
    summary: 'Plays tones and WAV files through an I2S amplifier',
    wiring:
      'The loudspeaker goes on the outputs of an amplifier such as a MAX98357A. For a board with an ES8311 codec, also give its I2C `bus`.',
    terms: 'audio sound music max98357 es8311',
  },
  camera: {
    summary: 'Takes photos and saves them as files',
    wiring:
      'On a camera board the ribbon cable makes these connections. Copy the pin numbers from your board’s pinout. It needs an ESP32 or ESP32-S3 with PSRAM.',
    terms: 'picture image jpeg ov2640',
  },
};
