export const peripherals = {
  output: {
    summary: 'Un pin que se enciende y se apaga, por ejemplo para un LED',
    wiring:
      'La pata larga del LED es el polo +. Un pin da 3,3 V y unos 20 mA: para cargas mayores usa un relé o un transistor.',
    terms: 'salida digital gpio parpadear luz',
  },
  relay: {
    summary: 'Conmuta una bomba, un calefactor, un ventilador o una lámpara',
    wiring:
      'Usa un módulo de relé que acepte señal de 3,3 V. Si está encendido cuando debería estar apagado, añade `inverted: true`. Deja el cableado de red a un electricista.',
    terms: 'relé válvula mosfet luz',
  },
  pwm: {
    summary: 'Atenúa un LED o regula un ventilador',
    wiring:
      'Un LED pequeño puede ir al pin, con su resistencia. Una tira o un ventilador necesita un módulo MOSFET y su propia fuente.',
    terms: 'atenuar brillo regulador',
  },
  servo: {
    summary: 'Un servomotor que gira hasta un ángulo',
    wiring:
      'El cable de señal es naranja o amarillo, + es rojo y − es marrón o negro. Un servo grande necesita su propia fuente de 5 V, con la masa unida a la de la placa.',
    terms: 'sg90 mg996 brazo',
  },
  buzzer: {
    summary: 'Emite pitidos y melodías sencillas',
    wiring:
      'Usa un zumbador piezoeléctrico pasivo. Uno activo tiene un tono fijo: decláralo como `output`.',
    terms: 'zumbador sonido tono alarma',
  },
  motor: {
    summary: 'Un motor de CC de doble sentido, con un puente H',
    wiring:
      'El motor va a las salidas de un controlador como el DRV8833, nunca a la placa. Dale al controlador su propia fuente, con la masa unida a la de la placa.',
    terms: 'rueda robot l298n drv8833 tb6612',
  },
  input: {
    summary: 'Una señal de sí o no, como un sensor de movimiento o de puerta',
    wiring:
      'La señal no debe superar 3,3 V. Para un contacto entre el pin y masa, añade `pull: "up"` e `inverted: true`.',
    terms: 'entrada digital gpio reed flotador',
  },
  button: {
    summary: 'Un pulsador',
    wiring: 'Va entre el pin y masa, y no necesita resistencia.',
    terms: 'botón tecla pulsar timbre',
  },
  counter: {
    summary: 'Cuenta pulsos, como los de un caudalímetro o un pluviómetro',
    wiring: 'La señal no debe superar 3,3 V. Un sensor de contacto simple va entre el pin y masa.',
    terms: 'contador rpm viento agua lluvia',
  },
  analog: {
    summary: 'Mide una tensión, como la de un potenciómetro o una sonda de suelo',
    wiring:
      'El pin admite como mucho 3,3 V. Mide tensiones mayores con un divisor de dos resistencias.',
    terms: 'analógico batería voltaje ldr humedad',
  },
  i2c: {
    summary: 'Un bus de dos hilos que comparten sensores y pantallas',
    wiring:
      'Todos los componentes van a los mismos dos hilos, cada uno con su dirección. La mayoría de los módulos trae las resistencias pull-up necesarias.',
    terms: 'wire sda scl qwiic',
  },
  spi: {
    summary: 'Un bus rápido para pantallas y conversores',
    wiring:
      'Los componentes comparten SCK, MOSI y MISO, y cada uno tiene su pin CS. Omite las líneas que ninguno use.',
    terms: 'mosi miso sck',
  },
  uart: {
    summary: 'Un enlace serie con otro dispositivo',
    wiring:
      'Los cables se cruzan: el TX de un lado va al RX del otro. Ambos deben usar señales de 3,3 V y la misma velocidad.',
    terms: 'rx tx baudios módem',
  },
  bme280: {
    summary: 'Sensor de temperatura, humedad y presión',
    wiring:
      'Aléjalo un poco de la placa, que se calienta. Si no aparece, prueba `address: 0x77`. El BMP280, muy parecido, no mide humedad.',
    terms: 'bmp280 barómetro clima',
  },
  sht3x: {
    summary: 'Sensor preciso de temperatura y humedad',
    wiring: 'Con su pin ADDR a 3,3 V, usa `address: 0x45`.',
    terms: 'sht30 sht31 sht35 higrómetro clima',
  },
  aht20: {
    summary: 'Sensor económico de temperatura y humedad',
    wiring: 'Su dirección es fija, así que solo cabe uno por bus.',
    terms: 'aht21 dht20 higrómetro clima',
  },
  bh1750: {
    summary: 'Sensor de luz que mide en lux',
    wiring: 'Con su pin ADDR a 3,3 V, usa `address: 0x5C`.',
    terms: 'luminosidad',
  },
  scd4x: {
    summary: 'Sensor de CO₂, con temperatura y humedad',
    wiring: 'Mide cada 5 segundos. Protégelo del sol y de las corrientes de aire.',
    terms: 'co2 scd40 scd41 calidad aire carbono',
  },
  ina219: {
    summary: 'Mide tensión, corriente y potencia en CC',
    wiring:
      'Ponlo en el cable + de la carga: VIN+ a la fuente y VIN− a la carga, y une las masas. Admite hasta 26 V de CC, nunca tensión de red.',
    terms: 'batería solar vatio amperio energía',
  },
  mpu6050: {
    summary: 'Detecta inclinación, aceleración, giro y vibración',
    wiring: 'Fíjalo bien a lo que mide. Con su pin AD0 a 3,3 V, usa `address: 0x69`.',
    terms: 'acelerómetro giroscopio imu movimiento',
  },
  max31855: {
    summary: 'Termopar para temperaturas muy altas',
    wiring:
      'Usa una sonda de tipo K. Si la lectura baja al calentarla, intercambia sus dos cables.',
    terms: 'horno parrilla',
  },
  ds18b20: {
    summary: 'Sonda de temperatura, también sumergible',
    wiring:
      'Añade una resistencia de 4,7 kΩ entre DQ y 3,3 V. Varias sondas pueden compartir un pin.',
    terms: 'termómetro congelador nevera agua onewire',
  },
  dht22: {
    summary: 'Sensor de temperatura y humedad de un solo pin',
    wiring:
      'Un sensor suelto necesita 10 kΩ entre DATA y 3,3 V; un módulo ya trae la resistencia. Mide como mucho cada 2 segundos.',
    terms: 'higrómetro clima',
  },
  hcsr04: {
    summary: 'Sensor ultrasónico de distancia, hasta 4 m',
    wiring:
      'ECHO da 5 V, demasiado para la placa. Conéctalo a través de 1 kΩ y añade 2 kΩ del pin de la placa a masa.',
    terms: 'sonar depósito nivel obstáculo',
  },
  gps: {
    summary: 'Receptor de satélite para posición y velocidad',
    wiring:
      'Necesita ver el cielo. La primera posición puede tardar minutos, y hasta entonces es `null`.',
    terms: 'ubicación rastreador mapa nmea gnss',
  },
  ssd1306: {
    summary: 'Pantalla OLED pequeña de un color',
    wiring:
      'Tiene 128 píxeles de ancho. Revisa las etiquetas de tu módulo: algunos llevan VCC y GND al revés.',
    terms: 'display',
  },
  st7789: {
    summary: 'Pantalla TFT en color',
    wiring:
      'Muchos módulos rotulan SCK como SCL y MOSI como SDA, aunque usan SPI. Omite `cs` si el tuyo no tiene ese pin.',
    terms: 'display lcd',
  },
  led_strip: {
    summary: 'Una tira o un anillo de LED de colores WS2812',
    wiring:
      'Conecta el extremo marcado DIN. Cada LED consume hasta 60 mA, así que una tira larga necesita su propia fuente de 5 V, con la masa unida a la de la placa.',
    terms: 'rgb luz',
  },
  led_matrix: {
    summary: 'Un panel de LED de colores WS2812, para texto en movimiento',
    wiring:
      'Un panel puede consumir varios amperios: dale su propia fuente de 5 V, con la masa unida a la de la placa. Si la imagen sale desordenada, prueba otro `layout`.',
    terms: 'matriz letrero rgb',
  },
  max7219: {
    summary: 'Una fila de módulos LED de 8×8 de un color',
    wiring: 'Conecta el extremo marcado DIN. Si el texto sale boca abajo, añade `flipped: true`.',
    terms: 'matriz letrero pantalla',
  },
  speaker: {
    summary: 'Reproduce tonos y archivos WAV con un amplificador I2S',
    wiring:
      'El altavoz va a las salidas de un amplificador como el MAX98357A. En una placa con códec ES8311, indica también su `bus` I2C.',
    terms: 'altavoz audio sonido música max98357 es8311',
  },
  camera: {
    summary: 'Hace fotos y las guarda como archivos',
    wiring:
      'En una placa con cámara, el cable plano hace estas conexiones. Copia los números de pin del esquema de tu placa. Necesita un ESP32 o ESP32-S3 con PSRAM.',
    terms: 'cámara imagen jpeg ov2640',
  },
};
