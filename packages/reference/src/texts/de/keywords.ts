export const keywords = {
  config: {
    summary: 'Deklariert die Bauteile, die am Board angeschlossen sind',
    details:
      'Der Block steht am Anfang des Skripts. Jede Zeile gibt einem Bauteil einen Namen und nennt seine Pins. Jeder Pin darf nur einmal vorkommen.',
    terms: 'verdrahtung einrichten hardware konfiguration',
  },
  let: {
    summary: 'Legt eine Variable an',
    details:
      'Außerhalb von Blöcken gilt sie im ganzen Skript, in einem Block bis zu dessen `end`. Um sie später zu ändern, lässt du `let` weg.',
    terms: 'zuweisen definieren global',
  },
  control: {
    summary: 'Legt eine Variable an, die du im Dashboard änderst',
    details:
      'Sie bekommt eine eigene Kachel und behält ihren Wert bei Neustart und Stromausfall. Weist das Skript ihr einen Wert zu, folgt die Kachel.',
    terms: 'fernsteuern einstellung bedienelement',
  },
  every: {
    summary: 'Wiederholt einen Block in festem Abstand',
    details:
      'Der Block läuft einmal beim Start und dann in jedem Intervall, ohne zu driften. Ist er noch beschäftigt, fällt der nächste Durchlauf aus.',
    terms: 'timer intervall regelmäßig wiederholen',
  },
  at: {
    summary: 'Führt einen Block täglich zu einer Uhrzeit aus',
    details:
      'Es gilt deine Zeitzone, sobald das Board die Uhrzeit kennt. `sunrise` und `sunset` brauchen `set_location`. Muss ein Zeitplan einen Stromausfall überstehen, nimm `is_time_between`.',
    terms: 'zeitplan wecker sonnenaufgang sonnenuntergang',
  },
  on: {
    summary: 'Führt einen Block bei einer Änderung oder einem Ereignis aus',
    details:
      '`on change` läuft auch einmal beim Start, damit die Ausgänge zu ihren Kacheln passen. Die Ereignisse stehen auf der Seite des Bauteils.',
    terms: 'auslöser interrupt reagieren',
  },
  alert: {
    summary: 'Sendet eine Benachrichtigung, wenn ein Wert eine Grenze passiert',
    details:
      'Sie erreicht dein Handy auch bei geschlossener App. Erneut löst sie erst aus, wenn der Wert zurück über die Grenze war, und höchstens einmal pro Minute.',
    terms: 'push alarm warnung grenzwert mitteilung',
  },
  if: {
    summary: 'Führt einen Block nur aus, wenn eine Bedingung wahr ist',
    details:
      'Vergleiche mit `==`, `!=`, `<`, `<=`, `>` oder `>=`. Ist die Bedingung `null`, etwa nach einer fehlgeschlagenen Messung, endet dieser Durchlauf mit einem Fehler.',
    terms: 'falls vergleichen verzweigung',
  },
  else: {
    summary: 'Läuft, wenn keine Bedingung darüber wahr war',
    details: 'Mit `else if` prüfst du eine weitere Bedingung. Ein `end` schließt die ganze Kette.',
    terms: 'sonst andernfalls',
  },
  for: {
    summary: 'Wiederholt einen Block für jede Zahl oder jedes Listenelement',
    details: 'Ein Bereich schließt beide Enden ein: `1 to 3` ergibt 1, 2 und 3.',
    terms: 'schleife zählen durchlaufen',
  },
  while: {
    summary: 'Wiederholt einen Block, solange eine Bedingung wahr ist',
    details:
      'Andere Blöcke laufen währenddessen weiter. Für endlose Wiederholungen ist `every` einfacher.',
    terms: 'schleife während',
  },
  break: { summary: 'Verlässt eine Schleife vorzeitig', terms: 'abbrechen beenden' },
  continue: { summary: 'Springt zum nächsten Durchlauf einer Schleife' },
  function: {
    summary: 'Definiert einen eigenen Befehl',
    details: 'Definiere ihn außerhalb von Blöcken und rufe ihn dann überall im Skript auf.',
    terms: 'funktion unterprogramm prozedur',
  },
  return: {
    summary: 'Verlässt eine Funktion und gibt ein Ergebnis zurück',
    details: 'In einem Block mit `every`, `at` oder `on` beendet es diesen Durchlauf.',
  },
  end: {
    summary: 'Schließt einen Block',
    details:
      'Jeder Block braucht eines. Einrückungen machen ein Skript lesbarer, haben aber keine Bedeutung.',
  },
  comment: {
    summary: 'Ein Kommentar, den das Board überspringt',
    details: 'Er reicht von `#` bis zum Ende der Zeile.',
    terms: 'notiz',
  },
  operators: {
    summary: 'Mit Zahlen rechnen und sie vergleichen',
    details:
      'Dezimalzahlen haben einen Punkt. `%` ergibt den Rest einer Division. `&`, `|`, `^`, `<<` und `>>` arbeiten mit Bits.',
    terms: 'operatoren addieren subtrahieren multiplizieren dividieren modulo gleich',
  },
  string: {
    summary: 'Text, mit eingesetzten Werten in geschweiften Klammern',
    details:
      'Eine eingesetzte Zahl zeigt höchstens zwei Nachkommastellen. Schreibe `\\n` für eine neue Zeile, `\\"` für ein Anführungszeichen und `\\{` für eine Klammer.',
    terms: 'zeichenkette verbinden',
  },
  duration: {
    summary: 'Eine Dauer mit ihrer Einheit',
    details:
      'Die Einheiten sind `ms`, `s`, `min` und `h`. Eine Zahl mal eine Einheit ergibt eine Dauer; eine Dauer geteilt durch eine Einheit ergibt eine Zahl.',
    terms: 'millisekunden sekunden minuten stunden',
  },
  list: {
    summary: 'Eine Liste: mehrere Werte der Reihe nach',
    details: 'Das erste Element hat den Index 0.',
    terms: 'array',
  },
  map: {
    summary: 'Werte, die du über ihren Namen nachschlägst',
    details:
      'Bei Schlüsseln zählt die Groß- und Kleinschreibung. Ein fehlender Schlüssel ergibt `null`.',
    terms: 'wörterbuch objekt feld json',
  },
  true: { summary: 'Der Wert für ja oder ein', terms: 'wahr boolesch' },
  false: { summary: 'Der Wert für nein oder aus', terms: 'falsch boolesch' },
  null: {
    summary: 'Ein fehlender Wert',
    details:
      'Eine fehlgeschlagene Messung oder Webanfrage ergibt `null`, ebenso jede Rechnung damit. Beim Veröffentlichen wird nichts gespeichert. In einer Bedingung oder für einen Ausgang ist es ein Fehler, der die Ausgänge in den sicheren Zustand bringt. Prüfe deshalb zuerst mit `== null`.',
    terms: 'nichts leer fehlgeschlagen fehler',
  },
  and: { summary: 'Wahr, wenn beide Bedingungen wahr sind', terms: 'und logik' },
  or: { summary: 'Wahr, wenn mindestens eine Bedingung wahr ist', terms: 'oder logik' },
  not: {
    summary: 'Macht aus wahr falsch und aus falsch wahr',
    terms: 'nicht logik umkehren gegenteil',
  },
};
