import type { AssistantTexts } from './en';

export const de: AssistantTexts = {
  stopWords:
    'board esp32 tin pin pins skript script code programm schreib schreibe mach mache macht bau baue bauen mochte brauche bitte hilfe erklar erklare sag lass lassen benutze funktioniert bedeutet per messen miss auslesen sensor handy funktionieren',
  entryTerms: {
    alert: 'alarm benachrichtigung benachrichtige warne temperatur aquarium',
    at: 'sonnenuntergang sonnenaufgang lampe licht abends',
    is_time_between: 'zeitschaltuhr zeitplan lampe licht morgens täglich tag',
    format_time: 'uhr uhrzeit datum',
    fetch_json: 'api preis kurs bitcoin',
    save_value: 'merken behalten neustart',
    counter: 'impulse regen',
    relay: 'relais pumpe lampe licht steckdose sicherer ventilator',
    pwm: 'dimme dimmer led',
    servo: 'servo füttern futterautomat klappe',
    input:
      'bewegung bewegungsmelder anwesenheit einbrecher überschwemmung briefkasten garage garagentor',
    ds18b20: 'temperatur pool aquarium pooltemperatur wassertemperatur',
    sht3x: 'luftfeuchtigkeit feuchtigkeit schimmel',
    bme280: 'wetterstation luftdruck',
    ina219: 'strom stromverbrauch leistung',
    hcsr04: 'abstand entfernung einparkhilfe',
    ssd1306: 'display anzeige oled',
    camera: 'kamera foto',
    max31855: 'grill ofen brennofen',
    buzzer: 'piepen melodie',
  },
  labelled: (label, text) => `${label}: ${text}`,
  atLine: (line, text) => `Zeile ${line}: ${text}`,
  omitted: (count) => `… und ${count} mehr`,
  seeAlso: 'Siehe auch',
  notInReference: (names) => `Zu ${names} steht nichts in der Referenz.`,
  noScript:
    'Es gibt kein Skript zum Ansehen. Füge hier eines ein oder wähle ein Board, das eines hat.',
  write: {
    closest: (title) => `Am besten passt das Beispiel ${title}.`,
    notTailored: (chip) =>
      `Seine Pins passen zu einem ${chip}. Pins und Zahlen aus deiner Frage sind nicht eingesetzt.`,
    deleteParts: 'Lösche die Zeilen der Bauteile, die du nicht hast.',
    unsupported: 'Auf deinem Board läuft es nicht.',
    noMatch:
      'Dazu passt kein Beispiel. Nenne das Bauteil, etwa DS18B20, Relais oder Servo, oder sag, was gemessen oder geschaltet werden soll.',
    notFound: (words) => `Zu „${words}“ hat die Suche nichts gefunden.`,
    partialMatch: 'Das Beispiel tut vielleicht nicht, was du möchtest.',
    notClose: 'Zu deiner Frage als Ganzes passt kein Beispiel.',
    askInstead: (words, title) => `Frag nach „${words}“, um das Beispiel ${title} zu bekommen.`,
    adjust: 'Zeilen zum Anpassen',
    adjustments: {
      pins: 'die Pins deiner Verkabelung',
      alert: 'wann der Alarm kommt, und sein Text',
      location: 'deine Koordinaten',
      url: 'deine Webadresse',
      time: 'die Uhrzeit',
      threshold: 'der Schwellenwert',
      range: 'Startwert und Bereich des Reglers',
      text: 'der Text',
    },
  },
  explain: {
    scriptWords: ['skript', 'script', 'code', 'programm', 'hier'],
    noMatch:
      'Dazu passt kein Eintrag der Referenz. Nenne einen Befehl oder ein Bauteil, etwa `alert` oder `relay`, oder füge ein Skript ein.',
    closest: 'Dieser Eintrag der Referenz passt am besten.',
    optional: 'optional',
    arguments: 'Argumente',
    result: 'Ergebnis',
    members: 'Befehle und Ereignisse',
    wiring: 'Verkabelung',
    walkthrough: 'Das macht das Skript, von oben nach unten.',
    fromLine: (line) => `Ab Zeile ${line}`,
    ownFunction: 'Ruft eine Funktion mit ihrem Namen auf',
    assignment: 'Gibt der Variablen einen neuen Wert',
    unreadable:
      'Das Skript lässt sich wegen seiner Fehler nicht lesen. Versuche zuerst „Korrigieren“.',
  },
  fix: {
    applied: 'Korrekturen',
    remaining: 'Bitte selbst prüfen',
    deviceErrors: 'Zuletzt vom Board gemeldet',
    rewire: 'Ein Pin hat sich geändert. Stecke das Kabel um, bevor du das Skript sendest.',
    tooLong:
      'Das Skript ist zu lang, um es hier zu zeigen. Der Editor bietet jede Korrektur in seiner Problemliste an.',
    noQuickFix: 'Für dieses Skript kennt die Prüfung keine automatische Korrektur.',
    noErrors: 'Die Prüfung findet keine Fehler im Skript.',
    debuggingAdvice:
      'Ob das Skript tut, was du meinst, erkennt sie nicht. Ergänze `print(wert)`, wo du unsicher bist, und sieh ins Terminal.',
  },
};
