export const peripherals = {
  output: {
    summary: 'Um pino que liga e desliga, por exemplo para um LED',
    wiring:
      'A perna longa do LED é o polo +. Um pino fornece 3,3 V e cerca de 20 mA: para cargas maiores, use um relé ou um transistor.',
    terms: 'saída digital gpio piscar luz',
  },
  relay: {
    summary: 'Aciona uma bomba, um aquecedor, um ventilador ou uma lâmpada',
    wiring:
      'Use um módulo de relé que aceite sinal de 3,3 V. Se ele liga quando deveria desligar, acrescente `inverted: true`. Deixe a fiação da rede elétrica para um eletricista.',
    terms: 'relé válvula mosfet luz',
  },
  pwm: {
    summary: 'Regula o brilho de um LED ou a velocidade de um ventilador',
    wiring:
      'Um LED pequeno pode ir no pino, com seu resistor. Uma fita ou um ventilador precisa de um módulo MOSFET e de fonte própria.',
    terms: 'dimmer intensidade',
  },
  servo: {
    summary: 'Um servomotor que gira até um ângulo',
    wiring:
      'O fio de sinal é laranja ou amarelo, + é vermelho e − é marrom ou preto. Um servo grande precisa de fonte própria de 5 V, com o terra ligado ao da placa.',
    terms: 'sg90 mg996 braço',
  },
  buzzer: {
    summary: 'Toca bipes e melodias simples',
    wiring: 'Use um buzzer piezo passivo. Um ativo tem tom fixo: declare-o como `output`.',
    terms: 'campainha som tom alarme',
  },
  motor: {
    summary: 'Um motor CC de dois sentidos, em uma ponte H',
    wiring:
      'O motor vai nas saídas de um driver como o DRV8833, nunca na placa. Dê ao driver uma fonte própria, com o terra ligado ao da placa.',
    terms: 'roda robô l298n drv8833 tb6612',
  },
  input: {
    summary: 'Um sinal liga/desliga, como um sensor de movimento ou de porta',
    wiring:
      'O sinal não pode passar de 3,3 V. Para um contato entre o pino e o terra, acrescente `pull: "up"` e `inverted: true`.',
    terms: 'entrada digital gpio reed boia',
  },
  button: {
    summary: 'Um botão de pressão',
    wiring: 'Vai entre o pino e o terra, e não precisa de resistor.',
    terms: 'tecla apertar campainha',
  },
  counter: {
    summary: 'Conta pulsos, como os de um medidor de vazão ou de chuva',
    wiring:
      'O sinal não pode passar de 3,3 V. Um sensor de contato simples vai entre o pino e o terra.',
    terms: 'contador rpm vento água',
  },
  analog: {
    summary: 'Mede uma tensão, como a de um potenciômetro ou de uma sonda de solo',
    wiring:
      'O pino aceita no máximo 3,3 V. Meça tensões maiores com um divisor de dois resistores.',
    terms: 'analógico bateria voltagem ldr umidade',
  },
  i2c: {
    summary: 'Um barramento de dois fios compartilhado por sensores e telas',
    wiring:
      'Todos os componentes vão nos mesmos dois fios, cada um com seu endereço. A maioria dos módulos já traz os resistores de pull-up.',
    terms: 'wire sda scl qwiic',
  },
  spi: {
    summary: 'Um barramento rápido para telas e conversores',
    wiring:
      'Os componentes compartilham SCK, MOSI e MISO, e cada um tem seu pino CS. Omita as linhas que nenhum usa.',
    terms: 'mosi miso sck',
  },
  uart: {
    summary: 'Uma ligação serial com outro dispositivo',
    wiring:
      'Os fios se cruzam: o TX de um lado vai ao RX do outro. Os dois devem usar sinais de 3,3 V e a mesma velocidade.',
    terms: 'rx tx baud modem',
  },
  bme280: {
    summary: 'Sensor de temperatura, umidade e pressão',
    wiring:
      'Afaste-o um pouco da placa, que esquenta. Se não for encontrado, tente `address: 0x77`. O BMP280, parecido, não mede umidade.',
    terms: 'bmp280 barômetro clima',
  },
  sht3x: {
    summary: 'Sensor preciso de temperatura e umidade',
    wiring: 'Com o pino ADDR em 3,3 V, use `address: 0x45`.',
    terms: 'sht30 sht31 sht35 higrômetro clima',
  },
  aht20: {
    summary: 'Sensor econômico de temperatura e umidade',
    wiring: 'O endereço é fixo, então só cabe um por barramento.',
    terms: 'aht21 dht20 higrômetro clima',
  },
  bh1750: {
    summary: 'Sensor de luz que mede em lux',
    wiring: 'Com o pino ADDR em 3,3 V, use `address: 0x5C`.',
    terms: 'luminosidade',
  },
  scd4x: {
    summary: 'Sensor de CO₂, com temperatura e umidade',
    wiring: 'Mede a cada 5 segundos. Proteja-o do sol e de correntes de ar.',
    terms: 'co2 scd40 scd41 qualidade ar carbono',
  },
  ina219: {
    summary: 'Mede tensão, corrente e potência em CC',
    wiring:
      'Coloque-o no fio + da carga: VIN+ na fonte e VIN− na carga, e una os terras. Aceita até 26 V CC, nunca a rede elétrica.',
    terms: 'bateria solar watt ampere energia',
  },
  mpu6050: {
    summary: 'Detecta inclinação, aceleração, rotação e vibração',
    wiring: 'Prenda-o bem ao que ele mede. Com o pino AD0 em 3,3 V, use `address: 0x69`.',
    terms: 'acelerômetro giroscópio imu movimento',
  },
  max31855: {
    summary: 'Termopar para temperaturas muito altas',
    wiring: 'Usa uma sonda tipo K. Se a leitura cai quando ela esquenta, inverta os dois fios.',
    terms: 'forno churrasqueira',
  },
  ds18b20: {
    summary: 'Sonda de temperatura, também à prova d’água',
    wiring:
      'Coloque um resistor de 4,7 kΩ entre DQ e 3,3 V. Várias sondas podem compartilhar um pino.',
    terms: 'termômetro freezer geladeira onewire',
  },
  dht22: {
    summary: 'Sensor de temperatura e umidade de um só pino',
    wiring:
      'Um sensor avulso precisa de 10 kΩ entre DATA e 3,3 V; um módulo já traz o resistor. Mede no máximo a cada 2 segundos.',
    terms: 'higrômetro clima',
  },
  hcsr04: {
    summary: 'Sensor ultrassônico de distância, até 4 m',
    wiring:
      'ECHO fornece 5 V, demais para a placa. Ligue-o por 1 kΩ e coloque 2 kΩ do pino da placa ao terra.',
    terms: 'sonar tanque nível obstáculo',
  },
  gps: {
    summary: 'Receptor de satélite para posição e velocidade',
    wiring: 'Precisa ver o céu. A primeira posição pode levar minutos, e até lá ela é `null`.',
    terms: 'localização rastreador mapa nmea gnss',
  },
  ssd1306: {
    summary: 'Tela OLED pequena de uma cor',
    wiring:
      'Tem 128 pixels de largura. Confira as marcações do seu módulo: alguns têm VCC e GND invertidos.',
    terms: 'display',
  },
  st7789: {
    summary: 'Tela TFT colorida',
    wiring:
      'Muitos módulos marcam SCK como SCL e MOSI como SDA, embora usem SPI. Omita `cs` se o seu não tiver esse pino.',
    terms: 'display lcd',
  },
  led_strip: {
    summary: 'Uma fita ou um anel de LEDs coloridos WS2812',
    wiring:
      'Ligue a ponta marcada DIN. Cada LED consome até 60 mA, então uma fita longa precisa de fonte própria de 5 V, com o terra ligado ao da placa.',
    terms: 'rgb luz cor',
  },
  led_matrix: {
    summary: 'Um painel de LEDs coloridos WS2812, para texto rolante',
    wiring:
      'Um painel pode consumir vários amperes: dê a ele uma fonte própria de 5 V, com o terra ligado ao da placa. Se a imagem sair embaralhada, tente outro `layout`.',
    terms: 'matriz letreiro rgb',
  },
  max7219: {
    summary: 'Uma fileira de módulos de LED 8×8 de uma cor',
    wiring:
      'Ligue a ponta marcada DIN. Se o texto sair de cabeça para baixo, acrescente `flipped: true`.',
    terms: 'matriz letreiro display',
  },
  speaker: {
    summary: 'Toca tons e arquivos WAV por um amplificador I2S',
    wiring:
      'O alto-falante vai nas saídas de um amplificador como o MAX98357A. Em uma placa com codec ES8311, indique também o `bus` I2C.',
    terms: 'alto-falante áudio som música max98357 es8311',
  },
  camera: {
    summary: 'Tira fotos e as salva como arquivos',
    wiring:
      'Em uma placa com câmera, o cabo flat faz essas ligações. Copie os números da pinagem da sua placa. Precisa de um ESP32 ou ESP32-S3 com PSRAM.',
    terms: 'imagem jpeg ov2640',
  },
};
