export const commands = {
  publish_value: {
    summary: 'Zeigt einen Wert im Dashboard',
    details:
      'Der erste Wert legt eine Kachel an. Jeder Wert wird gespeichert, sodass du später das Diagramm öffnen kannst. Ist das Board offline, sammelt es die Werte und sendet sie danach.',
    terms: 'senden veröffentlichen messwert diagramm kachel anzeigen',
  },
  create_slider: {
    summary: 'Fügt dem Dashboard einen Schieberegler hinzu',
    details:
      'Schreibe es hinter `control name =`. Die Variable enthält immer die Zahl des Reglers.',
    terms: 'regler sollwert dimmer einstellen',
  },
  create_switch: {
    summary: 'Fügt dem Dashboard einen Schalter hinzu',
    details:
      'Schreibe es hinter `control name =`. Ergänze bei Pumpen und Motoren `persistent: false`, damit sie nach einem Stromausfall nicht wieder anlaufen.',
    terms: 'umschalten einschalten ausschalten',
  },
  create_text_input: {
    summary: 'Fügt dem Dashboard ein Textfeld hinzu',
    details: 'Schreibe es hinter `control name =`. Die Variable enthält deine letzte Eingabe.',
    terms: 'nachricht eingabe',
  },
  create_position: {
    summary: 'Bildet eine Position aus Breiten- und Längengrad',
    details:
      'Veröffentliche sie, um eine Kartenkachel mit Spur zu erhalten. Ihre Teile liest du mit `.lat` und `.lon`.',
    terms: 'karte standort koordinaten spur',
  },
  print: {
    summary: 'Schreibt eine Zeile ins Terminal',
    details: 'Mehrere Werte werden mit Leerzeichen verbunden.',
    terms: 'ausgeben ausgabe konsole debug',
  },
  get_status: {
    summary: 'Chip, Firmware, Speicher und WLAN-Signal des Boards',
    details:
      'Die Map hat die Schlüssel `chip`, `firmware`, `uptime_s`, `free_memory_kb`, `wifi_dbm` und `time`.',
    terms: 'wifi rssi zustand version',
  },
  reboot_device: {
    summary: 'Startet das Board neu',
    details: 'Das Skript beginnt danach wieder mit der ersten Zeile.',
    terms: 'neustart reset',
  },
  sleep: {
    summary: 'Wartet vor der nächsten Zeile',
    details:
      'Nur dieser Block wartet. Die anderen Blöcke, das Dashboard und das Terminal laufen weiter.',
    terms: 'warten pause verzögerung',
  },
  get_uptime: {
    summary: 'Die Zeit seit dem Start des Boards',
    details: 'Teile sie durch eine Einheit wie `1s`, um eine Zahl zu erhalten. Sie läuft nie über.',
    terms: 'laufzeit stoppuhr',
  },
  get_timestamp: {
    summary: 'Die aktuelle Zeit in Millisekunden seit 1970',
    details: 'Sie ist `null`, bis das Board die Uhrzeit kennt.',
    terms: 'unix zeitstempel uhr',
  },
  get_hour: {
    summary: 'Die aktuelle Stunde, von 0 bis 23',
    details: 'Sie folgt deiner Zeitzone und ist `null`, bis das Board die Uhrzeit kennt.',
    terms: 'uhrzeit',
  },
  get_minute: {
    summary: 'Die aktuelle Minute, von 0 bis 59',
    details: 'Sie ist `null`, bis das Board die Uhrzeit kennt.',
    terms: 'uhrzeit',
  },
  get_weekday: {
    summary: 'Der Wochentag: Montag ist 1, Sonntag ist 7',
    details: 'Er ist `null`, bis das Board die Uhrzeit kennt.',
    terms: 'wochenende datum tag',
  },
  format_time: {
    summary: 'Schreibt Datum oder Uhrzeit als Text',
    details: 'Es folgt deiner Zeitzone und ergibt `null`, bis das Board die Uhrzeit kennt.',
    terms: 'uhr jahr monat tag',
  },
  is_time_between: {
    summary: 'Ob die Uhrzeit in einem Zeitraum liegt',
    details:
      'Der Zeitraum darf über Mitternacht gehen. In einem `every`-Block stimmt das Ergebnis auch nach einem Stromausfall. Es ist `false`, bis das Board die Uhrzeit kennt.',
    terms: 'zeitplan nacht zeitschaltuhr',
  },
  set_location: {
    summary: 'Legt den Standort für Sonnenaufgang und Sonnenuntergang fest',
    details: 'Rufe es einmal außerhalb von Blöcken auf. Der nächste Ort ist genau genug.',
    terms: 'sonne',
  },
  abs: { summary: 'Eine Zahl ohne ihr Vorzeichen', terms: 'betrag absolut' },
  round: { summary: 'Rundet auf die nächste Zahl', terms: 'runden nachkommastellen' },
  floor: { summary: 'Rundet auf eine ganze Zahl ab', terms: 'abrunden' },
  ceil: { summary: 'Rundet auf eine ganze Zahl auf', terms: 'aufrunden' },
  min: { summary: 'Der kleinste von mehreren Werten', terms: 'minimum' },
  max: { summary: 'Der größte von mehreren Werten', terms: 'maximum' },
  clamp: { summary: 'Hält einen Wert zwischen zwei Grenzen', terms: 'begrenzen' },
  sqrt: {
    summary: 'Die Quadratwurzel einer Zahl',
    details: 'Eine negative Zahl ergibt `null`.',
    terms: 'wurzel',
  },
  pow: { summary: 'Potenziert eine Zahl', terms: 'potenz hoch quadrat' },
  sin: { summary: 'Der Sinus eines Winkels', terms: 'welle trigonometrie' },
  cos: { summary: 'Der Kosinus eines Winkels', terms: 'welle trigonometrie' },
  random: {
    summary: 'Eine Zufallszahl',
    details:
      'Sie hat Nachkommastellen und ist immer kleiner als `max`. Mit `floor` erhältst du eine ganze Zahl.',
    terms: 'würfel zufällig',
  },
  map_range: {
    summary: 'Rechnet einen Wert in einen anderen Bereich um',
    details:
      'Ein Wert außerhalb des ersten Bereichs landet außerhalb des zweiten. `clamp` verhindert das.',
    terms: 'umrechnen skalieren prozent kalibrieren',
  },
  compute_mean: {
    summary: 'Der Mittelwert einer Liste von Zahlen',
    details: 'Eine leere Liste oder eine mit `null` ergibt `null`.',
    terms: 'durchschnitt glätten',
  },
  get_length: { summary: 'Die Anzahl der Zeichen oder Elemente', terms: 'länge größe' },
  format_number: {
    summary: 'Schreibt eine Zahl als Text mit festen Nachkommastellen',
    terms: 'umwandeln formatieren',
  },
  parse_number: {
    summary: 'Liest eine Zahl aus einem Text',
    details: 'Auch ein Dezimalkomma geht. Ein Text, der keine Zahl ist, ergibt `null`.',
    terms: 'umwandeln',
  },
  split_string: {
    summary: 'Zerlegt einen Text in eine Liste von Teilen',
    terms: 'trennen aufteilen csv',
  },
  slice_string: {
    summary: 'Schneidet ein Stück aus einem Text',
    details: 'Positionen zählen ab 0. Negative zählen vom Ende.',
    terms: 'teilstring ausschnitt',
  },
  append_item: {
    summary: 'Hängt ein Element an eine Liste an',
    details:
      'Eine Liste, die immer weiter wächst, füllt den Speicher des Boards. Entferne alte Elemente mit `remove_item`.',
    terms: 'hinzufügen anhängen',
  },
  remove_item: {
    summary: 'Nimmt ein Element aus einer Liste und gibt es zurück',
    terms: 'entfernen löschen',
  },
  fetch_json: {
    summary: 'Holt Daten von einer Web-API',
    details:
      'Das Board fragt selbst an, ohne dein Handy. Eine Anfrage, die scheitert, über 10 Sekunden dauert oder mehr als 16 KB liefert, ergibt `null`. Das Terminal nennt den Grund.',
    terms: 'http https anfrage internet wetter abrufen',
  },
  fetch_text: {
    summary: 'Holt Text von einer Webadresse',
    details: 'Eine gescheiterte Anfrage ergibt `null`. Das Terminal nennt den Grund.',
    terms: 'http https anfrage internet abrufen',
  },
  post_json: {
    summary: 'Sendet Daten an eine Webadresse',
    details:
      'Das Ergebnis ist die Antwort des Servers, oder `null`, wenn die Anfrage gescheitert ist.',
    terms: 'http https webhook anfrage hochladen',
  },
  save_value: {
    summary: 'Merkt sich einen Wert über Neustarts hinweg',
    details: 'Er liegt im Flash-Speicher des Boards. Speicherst du `null`, wird er gelöscht.',
    terms: 'speichern dauerhaft eeprom',
  },
  load_value: { summary: 'Holt einen zuvor gespeicherten Wert', terms: 'laden eeprom' },
  read_file: {
    summary: 'Liest eine Textdatei auf dem Board',
    details: 'Eine Datei, die es nicht gibt, ergibt `null`.',
    terms: 'datei lesen',
  },
  write_file: {
    summary: 'Schreibt eine Textdatei auf das Board',
    details: 'Eine Datei mit demselben Namen wird ersetzt. Du findest sie unter Dateien.',
    terms: 'datei schreiben',
  },
  append_file: {
    summary: 'Hängt Text an eine Datei an',
    details: 'Bei Bedarf wird die Datei angelegt. Beende jede Zeile mit `\\n`.',
    terms: 'protokoll csv',
  },
};
