export const peripherals = {
  output: {
    summary: 'Ein Pin, der ein- und ausschaltet, etwa für eine LED',
    wiring:
      'Das lange Bein der LED ist der Pluspol. Ein Pin liefert 3,3 V und etwa 20 mA: Schalte Größeres über ein Relais oder einen Transistor.',
    terms: 'ausgang digital gpio blinken licht',
  },
  relay: {
    summary: 'Schaltet eine Pumpe, eine Heizung, einen Lüfter oder eine Lampe',
    wiring:
      'Nimm ein Relaismodul, das ein 3,3-V-Signal annimmt. Ist es an, wenn es aus sein soll, ergänze `inverted: true`. Überlasse Netzspannung einer Elektrofachkraft.',
    terms: 'relais ventil mosfet licht',
  },
  pwm: {
    summary: 'Dimmt eine LED oder regelt einen Lüfter',
    wiring:
      'Eine kleine LED darf mit Vorwiderstand direkt an den Pin. Streifen und Lüfter brauchen ein MOSFET-Modul und ein eigenes Netzteil.',
    terms: 'dimmen helligkeit tastgrad',
  },
  servo: {
    summary: 'Ein Servomotor, der sich auf einen Winkel dreht',
    wiring:
      'Die Signalleitung ist orange oder gelb, + ist rot und − braun oder schwarz. Ein großer Servo braucht ein eigenes 5-V-Netzteil, dessen Masse mit dem Board verbunden ist.',
    terms: 'sg90 mg996 arm',
  },
  buzzer: {
    summary: 'Spielt Pieptöne und einfache Melodien',
    wiring:
      'Nimm einen passiven Piezosummer. Ein aktiver hat eine feste Tonhöhe: Deklariere ihn als `output`.',
    terms: 'summer ton alarm piezo',
  },
  motor: {
    summary: 'Ein Gleichstrommotor für beide Richtungen, an einer H-Brücke',
    wiring:
      'Der Motor gehört an die Ausgänge eines Treibers wie des DRV8833, nie direkt ans Board. Gib dem Treiber ein eigenes Netzteil und verbinde dessen Masse mit dem Board.',
    terms: 'rad roboter l298n drv8833 tb6612',
  },
  input: {
    summary: 'Ein Ein/Aus-Signal, etwa von Bewegungsmelder oder Türkontakt',
    wiring:
      'Das Signal darf 3,3 V nicht überschreiten. Für einen Kontakt zwischen Pin und Masse ergänze `pull: "up"` und `inverted: true`.',
    terms: 'eingang digital gpio reed schwimmer',
  },
  button: {
    summary: 'Ein Taster',
    wiring: 'Er sitzt zwischen Pin und Masse und braucht keinen Widerstand.',
    terms: 'knopf taste drücken klingel',
  },
  counter: {
    summary: 'Zählt Impulse, etwa von Durchfluss- oder Regenmesser',
    wiring:
      'Das Signal darf 3,3 V nicht überschreiten. Ein Sensor mit einfachem Kontakt sitzt zwischen Pin und Masse.',
    terms: 'zähler drehzahl wind wasser',
  },
  analog: {
    summary: 'Misst eine Spannung, etwa von Drehregler oder Bodenfeuchtesensor',
    wiring:
      'Der Pin verträgt höchstens 3,3 V. Miss höhere Spannungen über einen Teiler aus zwei Widerständen.',
    terms: 'batterie akku ldr poti',
  },
  i2c: {
    summary: 'Ein Zweidrahtbus für mehrere Sensoren und Displays',
    wiring:
      'Alle Bauteile hängen an denselben zwei Leitungen, jedes mit eigener Adresse. Die meisten Module bringen die nötigen Pull-up-Widerstände mit.',
    terms: 'wire sda scl qwiic',
  },
  spi: {
    summary: 'Ein schneller Bus für Displays und Wandler',
    wiring:
      'Die Bauteile teilen sich SCK, MOSI und MISO, jedes hat einen eigenen CS-Pin. Lass Leitungen weg, die kein Bauteil nutzt.',
    terms: 'mosi miso sck',
  },
  uart: {
    summary: 'Eine serielle Verbindung zu einem anderen Gerät',
    wiring:
      'Die Leitungen kreuzen sich: TX der einen Seite geht an RX der anderen. Beide brauchen 3,3-V-Signale und dieselbe Baudrate.',
    terms: 'rx tx baud modem',
  },
  bme280: {
    summary: 'Sensor für Temperatur, Luftfeuchtigkeit und Luftdruck',
    wiring:
      'Halte etwas Abstand zum Board, denn es wird warm. Wird er nicht gefunden, versuche `address: 0x77`. Der ähnliche BMP280 misst keine Feuchte.',
    terms: 'bmp280 barometer wetter klima feuchte feuchtigkeit',
  },
  sht3x: {
    summary: 'Genauer Sensor für Temperatur und Luftfeuchtigkeit',
    wiring: 'Liegt sein ADDR-Pin an 3,3 V, nimm `address: 0x45`.',
    terms: 'sht30 sht31 sht35 hygrometer klima feuchte feuchtigkeit',
  },
  aht20: {
    summary: 'Günstiger Sensor für Temperatur und Luftfeuchtigkeit',
    wiring: 'Seine Adresse ist fest, deshalb passt nur einer an jeden Bus.',
    terms: 'aht21 dht20 hygrometer klima feuchte feuchtigkeit',
  },
  bh1750: {
    summary: 'Lichtsensor, der in Lux misst',
    wiring: 'Liegt sein ADDR-Pin an 3,3 V, nimm `address: 0x5C`.',
    terms: 'helligkeit tageslicht',
  },
  scd4x: {
    summary: 'CO₂-Sensor, mit Temperatur und Luftfeuchtigkeit',
    wiring: 'Er misst alle 5 Sekunden. Schütze ihn vor Sonne und Zugluft.',
    terms: 'co2 scd40 scd41 luftqualität kohlendioxid',
  },
  ina219: {
    summary: 'Misst Gleichspannung, Strom und Leistung',
    wiring:
      'Setze ihn in die Plusleitung: VIN+ an die Quelle, VIN− an den Verbraucher, und verbinde die Massen. Er verträgt bis zu 26 V DC, nie Netzspannung.',
    terms: 'batterie solar watt ampere spannung energie',
  },
  mpu6050: {
    summary: 'Erfasst Neigung, Beschleunigung, Drehung und Vibration',
    wiring: 'Befestige ihn fest am Messobjekt. Liegt sein AD0-Pin an 3,3 V, nimm `address: 0x69`.',
    terms: 'gyroskop imu bewegung',
  },
  max31855: {
    summary: 'Thermoelement für sehr hohe Temperaturen',
    wiring:
      'Es braucht einen Fühler vom Typ K. Sinkt der Wert beim Erwärmen, tausche die beiden Fühlerdrähte.',
    terms: 'ofen grill',
  },
  ds18b20: {
    summary: 'Fühler für Temperatur, auch wasserdicht erhältlich',
    wiring: 'Setze 4,7 kΩ zwischen DQ und 3,3 V. Mehrere Fühler können sich einen Pin teilen.',
    terms: 'thermometer temperatursensor gefrierschrank kühlschrank wasser onewire',
  },
  dht22: {
    summary: 'Sensor für Temperatur und Luftfeuchtigkeit an einem Pin',
    wiring:
      'Ein loser Sensor braucht 10 kΩ zwischen DATA und 3,3 V; ein Modul hat den Widerstand schon. Er misst höchstens alle 2 Sekunden.',
    terms: 'hygrometer klima feuchte feuchtigkeit',
  },
  hcsr04: {
    summary: 'Ultraschallsensor für Entfernungen bis 4 m',
    wiring:
      'ECHO liefert 5 V, zu viel für das Board. Schließe es über 1 kΩ an und setze 2 kΩ vom Pin des Boards nach Masse.',
    terms: 'abstand sonar füllstand hindernis',
  },
  gps: {
    summary: 'Satellitenempfänger für Position und Geschwindigkeit',
    wiring:
      'Er braucht freie Sicht zum Himmel. Die erste Ortung kann Minuten dauern; bis dahin ist die Position `null`.',
    terms: 'standort ortung karte nmea gnss',
  },
  ssd1306: {
    summary: 'Kleines einfarbiges OLED-Display',
    wiring:
      'Es ist 128 Pixel breit. Achte auf die Beschriftung deines Moduls: Bei manchen sind VCC und GND vertauscht.',
    terms: 'bildschirm anzeige',
  },
  st7789: {
    summary: 'TFT-Farbdisplay',
    wiring:
      'Viele Module beschriften SCK mit SCL und MOSI mit SDA, obwohl sie SPI nutzen. Lass `cs` weg, wenn dein Modul diesen Pin nicht hat.',
    terms: 'display bildschirm anzeige lcd',
  },
  led_strip: {
    summary: 'Ein Streifen oder Ring aus farbigen WS2812-LEDs',
    wiring:
      'Schließe das Ende mit DIN an. Jede LED zieht bis zu 60 mA, deshalb braucht ein langer Streifen ein eigenes 5-V-Netzteil, dessen Masse mit dem Board verbunden ist.',
    terms: 'rgb licht lichterkette farbe',
  },
  led_matrix: {
    summary: 'Eine Tafel aus farbigen WS2812-LEDs, für Laufschrift',
    wiring:
      'Eine Tafel kann mehrere Ampere ziehen. Gib ihr ein eigenes 5-V-Netzteil und verbinde dessen Masse mit dem Board. Ist das Bild durcheinander, versuche ein anderes `layout`.',
    terms: 'schild anzeige rgb',
  },
  max7219: {
    summary: 'Eine Reihe einfarbiger 8×8-LED-Module',
    wiring: 'Schließe das Ende mit DIN an. Steht der Text auf dem Kopf, ergänze `flipped: true`.',
    terms: 'matrix schild laufschrift anzeige',
  },
  speaker: {
    summary: 'Spielt Töne und WAV-Dateien über einen I2S-Verstärker',
    wiring:
      'Der Lautsprecher gehört an die Ausgänge eines Verstärkers wie des MAX98357A. Gib bei einem Board mit ES8311-Codec auch dessen I2C-`bus` an.',
    terms: 'lautsprecher audio musik max98357 es8311',
  },
  camera: {
    summary: 'Macht Fotos und speichert sie als Dateien',
    wiring:
      'Auf einem Kameraboard stellt das Flachbandkabel diese Verbindungen her. Übernimm die Pinnummern aus dem Pinout deines Boards. Nötig ist ein ESP32 oder ESP32-S3 mit PSRAM.',
    terms: 'kamera bild jpeg ov2640',
  },
};
