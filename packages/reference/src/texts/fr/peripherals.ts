export const peripherals = {
  output: {
    summary: 'Une broche qui s’allume et s’éteint, par exemple pour une LED',
    wiring:
      'La patte longue de la LED est le +. Une broche fournit 3,3 V et environ 20 mA : au-delà, passez par un relais ou un transistor.',
    terms: 'sortie numérique gpio clignoter lumière',
  },
  relay: {
    summary: 'Commute une pompe, un chauffage, un ventilateur ou une lampe',
    wiring:
      'Prenez un module relais qui accepte un signal de 3,3 V. S’il est allumé quand il devrait être éteint, ajoutez `inverted: true`. Confiez le câblage secteur à un électricien.',
    terms: 'relais vanne mosfet lumière',
  },
  pwm: {
    summary: 'Fait varier une LED ou la vitesse d’un ventilateur',
    wiring:
      'Une petite LED peut aller sur la broche, avec sa résistance. Un ruban ou un ventilateur demande un module MOSFET et sa propre alimentation.',
    terms: 'variateur luminosité gradation',
  },
  servo: {
    summary: 'Un servomoteur qui tourne jusqu’à un angle',
    wiring:
      'Le fil de signal est orange ou jaune, le + rouge et le − marron ou noir. Un gros servo demande sa propre alimentation 5 V, avec la masse reliée à celle de la carte.',
    terms: 'sg90 mg996 bras',
  },
  buzzer: {
    summary: 'Joue des bips et des mélodies simples',
    wiring:
      'Prenez un buzzer piézo passif. Un buzzer actif a une note fixe : déclarez-le comme `output`.',
    terms: 'son note alarme piézo',
  },
  motor: {
    summary: 'Un moteur CC à deux sens, sur un pont en H',
    wiring:
      'Le moteur se branche sur les sorties d’un pilote comme le DRV8833, jamais sur la carte. Donnez au pilote sa propre alimentation, avec la masse reliée à celle de la carte.',
    terms: 'moteur roue robot l298n drv8833 tb6612',
  },
  input: {
    summary: 'Un signal tout ou rien, comme un détecteur de mouvement ou de porte',
    wiring:
      'Le signal ne doit pas dépasser 3,3 V. Pour un contact entre la broche et la masse, ajoutez `pull: "up"` et `inverted: true`.',
    terms: 'entrée numérique gpio reed flotteur',
  },
  button: {
    summary: 'Un bouton-poussoir',
    wiring: 'Il se place entre la broche et la masse, sans résistance.',
    terms: 'touche appuyer sonnette',
  },
  counter: {
    summary: 'Compte des impulsions, comme celles d’un débitmètre ou d’un pluviomètre',
    wiring:
      'Le signal ne doit pas dépasser 3,3 V. Un capteur à simple contact se place entre la broche et la masse.',
    terms: 'compteur tours vent eau pluie',
  },
  analog: {
    summary: 'Mesure une tension, comme celle d’un potentiomètre ou d’une sonde de sol',
    wiring:
      'La broche accepte au plus 3,3 V. Mesurez une tension plus élevée avec un pont de deux résistances.',
    terms: 'analogique batterie ldr humidité',
  },
  i2c: {
    summary: 'Un bus à deux fils partagé par des capteurs et des écrans',
    wiring:
      'Tous les composants vont sur les deux mêmes fils, chacun avec son adresse. La plupart des modules intègrent les résistances de tirage nécessaires.',
    terms: 'wire sda scl qwiic',
  },
  spi: {
    summary: 'Un bus rapide pour les écrans et les convertisseurs',
    wiring:
      'Les composants partagent SCK, MOSI et MISO, et chacun a sa broche CS. Omettez une ligne inutilisée.',
    terms: 'mosi miso sck',
  },
  uart: {
    summary: 'Une liaison série avec un autre appareil',
    wiring:
      'Les fils se croisent : le TX d’un côté va au RX de l’autre. Les deux doivent utiliser des signaux de 3,3 V et le même débit.',
    terms: 'rx tx bauds modem',
  },
  bme280: {
    summary: 'Capteur de température, d’humidité et de pression',
    wiring:
      'Éloignez-le un peu de la carte, qui chauffe. S’il est introuvable, essayez `address: 0x77`. Le BMP280, très proche, ne mesure pas l’humidité.',
    terms: 'bmp280 baromètre météo climat',
  },
  sht3x: {
    summary: 'Capteur précis de température et d’humidité',
    wiring: 'Si sa broche ADDR est au 3,3 V, utilisez `address: 0x45`.',
    terms: 'sht30 sht31 sht35 hygromètre climat',
  },
  aht20: {
    summary: 'Capteur économique de température et d’humidité',
    wiring: 'Son adresse est fixe : un seul par bus.',
    terms: 'aht21 dht20 hygromètre climat',
  },
  bh1750: {
    summary: 'Capteur de lumière qui mesure en lux',
    wiring: 'Si sa broche ADDR est au 3,3 V, utilisez `address: 0x5C`.',
    terms: 'luminosité',
  },
  scd4x: {
    summary: 'Capteur de CO₂, avec température et humidité',
    wiring: 'Il mesure toutes les 5 secondes. Protégez-le du soleil et des courants d’air.',
    terms: 'co2 scd40 scd41 qualité air carbone',
  },
  ina219: {
    summary: 'Mesure tension, courant et puissance en continu',
    wiring:
      'Placez-le sur le fil + : VIN+ à l’alimentation, VIN− à la charge, et reliez les masses. Il accepte jusqu’à 26 V continus, jamais le secteur.',
    terms: 'batterie solaire watt ampère énergie',
  },
  mpu6050: {
    summary: 'Détecte inclinaison, accélération, rotation et vibration',
    wiring:
      'Fixez-le solidement à ce qu’il mesure. Si sa broche AD0 est au 3,3 V, utilisez `address: 0x69`.',
    terms: 'accéléromètre gyroscope imu mouvement',
  },
  max31855: {
    summary: 'Thermocouple pour les très hautes températures',
    wiring:
      'Il utilise une sonde de type K. Si la mesure baisse quand elle chauffe, inversez ses deux fils.',
    terms: 'four barbecue',
  },
  ds18b20: {
    summary: 'Sonde de température, aussi en version étanche',
    wiring:
      'Ajoutez une résistance de 4,7 kΩ entre DQ et le 3,3 V. Plusieurs sondes peuvent partager une broche.',
    terms: 'thermomètre congélateur frigo eau onewire',
  },
  dht22: {
    summary: 'Capteur de température et d’humidité sur une broche',
    wiring:
      'Un capteur nu demande 10 kΩ entre DATA et le 3,3 V ; un module intègre déjà la résistance. Il mesure au plus toutes les 2 secondes.',
    terms: 'hygromètre climat',
  },
  hcsr04: {
    summary: 'Capteur de distance à ultrasons, jusqu’à 4 m',
    wiring:
      'ECHO fournit 5 V, trop pour la carte. Reliez-le par 1 kΩ et ajoutez 2 kΩ entre la broche de la carte et la masse.',
    terms: 'sonar cuve niveau obstacle',
  },
  gps: {
    summary: 'Récepteur satellite pour la position et la vitesse',
    wiring:
      'Il doit voir le ciel. La première position peut prendre quelques minutes ; d’ici là, elle vaut `null`.',
    terms: 'localisation traceur nmea gnss',
  },
  ssd1306: {
    summary: 'Petit écran OLED monochrome',
    wiring:
      'Il fait 128 pixels de large. Vérifiez le marquage de votre module : VCC et GND sont parfois inversés.',
    terms: 'afficheur',
  },
  st7789: {
    summary: 'Écran TFT couleur',
    wiring:
      'Beaucoup de modules notent SCL pour SCK et SDA pour MOSI, bien qu’ils utilisent SPI. Omettez `cs` si le vôtre n’a pas cette broche.',
    terms: 'afficheur lcd',
  },
  led_strip: {
    summary: 'Un ruban ou un anneau de LED couleur WS2812',
    wiring:
      'Branchez l’extrémité marquée DIN. Chaque LED consomme jusqu’à 60 mA : un long ruban demande sa propre alimentation 5 V, avec la masse reliée à celle de la carte.',
    terms: 'rvb rgb lumière guirlande',
  },
  led_matrix: {
    summary: 'Un panneau de LED couleur WS2812, pour du texte défilant',
    wiring:
      'Un panneau peut consommer plusieurs ampères : donnez-lui sa propre alimentation 5 V, avec la masse reliée à celle de la carte. Si l’image est brouillée, essayez un autre `layout`.',
    terms: 'matrice enseigne rgb',
  },
  max7219: {
    summary: 'Une rangée de modules LED 8×8 monochromes',
    wiring:
      'Branchez l’extrémité marquée DIN. Si le texte est à l’envers, ajoutez `flipped: true`.',
    terms: 'matrice enseigne afficheur',
  },
  speaker: {
    summary: 'Joue des sons et des fichiers WAV par un amplificateur I2S',
    wiring:
      'Le haut-parleur se branche sur un amplificateur comme le MAX98357A. Pour une carte à codec ES8311, indiquez aussi son `bus` I2C.',
    terms: 'haut-parleur audio musique max98357 es8311',
  },
  camera: {
    summary: 'Prend des photos et les enregistre en fichiers',
    wiring:
      'Sur une carte à caméra, la nappe assure ces liaisons. Reprenez les numéros du brochage de votre carte. Il faut un ESP32 ou un ESP32-S3 avec PSRAM.',
    terms: 'image jpeg ov2640',
  },
};
