export const commands = {
  publish_value: {
    summary: 'Affiche une valeur sur le tableau de bord',
    details:
      'La première valeur crée une tuile. Toutes sont enregistrées, pour ouvrir leur graphique plus tard. Hors ligne, la carte garde les valeurs et les envoie à son retour.',
    terms: 'envoyer publier télémétrie graphique jauge tuile',
  },
  create_slider: {
    summary: 'Ajoute un curseur au tableau de bord',
    details:
      'Écrivez-le après `control name =`. La variable contient toujours le nombre du curseur.',
    terms: 'consigne variateur régler',
  },
  create_switch: {
    summary: 'Ajoute un interrupteur au tableau de bord',
    details:
      'Écrivez-le après `control name =`. Pour une pompe ou un moteur, ajoutez `persistent: false`, afin d’éviter un redémarrage après une coupure.',
    terms: 'bouton allumer éteindre',
  },
  create_text_input: {
    summary: 'Ajoute un champ de texte au tableau de bord',
    details: 'Écrivez-le après `control name =`. La variable contient votre dernière saisie.',
    terms: 'message saisie',
  },
  create_position: {
    summary: 'Crée une position à partir d’une latitude et d’une longitude',
    details:
      'Publiez-la pour obtenir une tuile avec le trajet. Lisez ses parties avec `.lat` et `.lon`.',
    terms: 'plan lieu coordonnées trajet',
  },
  print: {
    summary: 'Écrit une ligne dans le terminal',
    details: 'Plusieurs valeurs sont séparées par des espaces.',
    terms: 'afficher imprimer console déboguer',
  },
  get_status: {
    summary: 'La puce, le firmware, la mémoire et le signal Wi-Fi de la carte',
    details:
      'Le dictionnaire a les clés `chip`, `firmware`, `uptime_s`, `free_memory_kb`, `wifi_dbm` et `time`.',
    terms: 'wifi rssi état version',
  },
  reboot_device: {
    summary: 'Redémarre la carte',
    details: 'Le script reprend ensuite à sa première ligne.',
    terms: 'redémarrer reset',
  },
  sleep: {
    summary: 'Attend avant la ligne suivante',
    details:
      'Seul ce bloc attend. Les autres blocs, le tableau de bord et le terminal continuent de fonctionner.',
    terms: 'attendre pause délai',
  },
  get_uptime: {
    summary: 'Le temps écoulé depuis le démarrage de la carte',
    details: 'Divisez-le par une unité comme `1s` pour obtenir un nombre. Il ne déborde jamais.',
    terms: 'chronomètre',
  },
  get_timestamp: {
    summary: 'L’heure actuelle en millisecondes depuis 1970',
    details: 'Elle vaut `null` tant que la carte ne connaît pas l’heure.',
    terms: 'unix horodatage horloge',
  },
  get_hour: {
    summary: 'L’heure actuelle, de 0 à 23',
    details:
      'Elle suit votre fuseau horaire et vaut `null` tant que la carte ne connaît pas l’heure.',
    terms: 'horloge',
  },
  get_minute: {
    summary: 'La minute actuelle, de 0 à 59',
    details: 'Elle vaut `null` tant que la carte ne connaît pas l’heure.',
    terms: 'horloge',
  },
  get_weekday: {
    summary: 'Le jour de la semaine : lundi vaut 1, dimanche 7',
    details: 'Il vaut `null` tant que la carte ne connaît pas l’heure.',
    terms: 'weekend date',
  },
  format_time: {
    summary: 'Écrit la date ou l’heure sous forme de texte',
    details:
      'Le résultat suit votre fuseau horaire et vaut `null` tant que la carte ne connaît pas l’heure.',
    terms: 'horloge année mois jour',
  },
  is_time_between: {
    summary: 'Si l’heure se trouve dans une plage',
    details:
      'La plage peut passer minuit. Dans un bloc `every`, le résultat redevient juste après une coupure. Il vaut `false` tant que la carte ne connaît pas l’heure.',
    terms: 'horaire nuit programmateur',
  },
  set_location: {
    summary: 'Indique où est la carte, pour le lever et le coucher du soleil',
    details: 'Appelez-le une fois, hors de tout bloc. La ville la plus proche suffit.',
    terms: 'lieu',
  },
  abs: { summary: 'Un nombre sans son signe', terms: 'absolue écart' },
  round: { summary: 'Arrondit au nombre le plus proche', terms: 'arrondir décimales' },
  floor: { summary: 'Arrondit à l’entier inférieur', terms: 'arrondir' },
  ceil: { summary: 'Arrondit à l’entier supérieur', terms: 'arrondir' },
  min: { summary: 'La plus petite de plusieurs valeurs', terms: 'minimum' },
  max: { summary: 'La plus grande de plusieurs valeurs', terms: 'maximum' },
  clamp: { summary: 'Maintient une valeur entre deux limites', terms: 'borner' },
  sqrt: { summary: 'La racine carrée d’un nombre', details: 'Un nombre négatif donne `null`.' },
  pow: { summary: 'Élève un nombre à une puissance', terms: 'exposant carré' },
  sin: { summary: 'Le sinus d’un angle', terms: 'onde trigonométrie' },
  cos: { summary: 'Le cosinus d’un angle', terms: 'onde trigonométrie' },
  random: {
    summary: 'Un nombre aléatoire',
    details:
      'Il a des décimales et reste inférieur à `max`. Utilisez `floor` pour obtenir un entier.',
    terms: 'hasard',
  },
  map_range: {
    summary: 'Convertit une valeur d’une plage à une autre',
    details: 'Une valeur hors de la première plage sort aussi de la seconde. `clamp` évite cela.',
    terms: 'échelle pourcentage étalonner',
  },
  compute_mean: {
    summary: 'La moyenne d’une liste de nombres',
    details: 'Une liste vide, ou qui contient `null`, donne `null`.',
    terms: 'lisser filtre',
  },
  get_length: { summary: 'Le nombre de caractères ou d’éléments', terms: 'longueur taille' },
  format_number: {
    summary: 'Écrit un nombre en texte avec des décimales fixes',
    terms: 'convertir formater',
  },
  parse_number: {
    summary: 'Lit un nombre dans un texte',
    details: 'La virgule décimale fonctionne aussi. Un texte qui n’est pas un nombre donne `null`.',
    terms: 'convertir',
  },
  split_string: { summary: 'Découpe un texte en une liste de morceaux', terms: 'séparer csv' },
  slice_string: {
    summary: 'Extrait une partie d’un texte',
    details: 'Les positions partent de 0. Une position négative compte depuis la fin.',
    terms: 'extraire couper',
  },
  append_item: {
    summary: 'Ajoute un élément à la fin d’une liste',
    details:
      'Une liste qui grandit sans fin remplit la mémoire de la carte. Retirez les anciens éléments avec `remove_item`.',
  },
  remove_item: {
    summary: 'Retire un élément d’une liste et le renvoie',
    terms: 'supprimer enlever',
  },
  fetch_json: {
    summary: 'Récupère des données d’une API web',
    details:
      'La carte interroge le service sans votre téléphone. Une requête qui échoue, dépasse 10 secondes ou renvoie plus de 16 Ko donne `null`, et le terminal dit pourquoi.',
    terms: 'http https requête internet météo télécharger',
  },
  fetch_text: {
    summary: 'Récupère du texte à une adresse web',
    details: 'Une requête qui échoue donne `null`, et le terminal dit pourquoi.',
    terms: 'http https requête internet télécharger',
  },
  post_json: {
    summary: 'Envoie des données à une adresse web',
    details: 'Le résultat est la réponse du serveur, ou `null` si la requête a échoué.',
    terms: 'http https webhook requête',
  },
  save_value: {
    summary: 'Conserve une valeur entre les redémarrages',
    details: 'Elle reste dans la mémoire flash de la carte. Enregistrer `null` l’efface.',
    terms: 'enregistrer sauvegarder mémoriser eeprom',
  },
  load_value: { summary: 'Récupère une valeur enregistrée plus tôt', terms: 'charger eeprom' },
  read_file: {
    summary: 'Lit un fichier texte sur la carte',
    details: 'Un fichier absent donne `null`.',
    terms: 'lire',
  },
  write_file: {
    summary: 'Écrit un fichier texte sur la carte',
    details: 'Il remplace un fichier du même nom. Vous pouvez l’ouvrir dans Fichiers.',
    terms: 'écrire',
  },
  append_file: {
    summary: 'Ajoute du texte à la fin d’un fichier',
    details: 'Le fichier est créé au besoin. Terminez chaque ligne par `\\n`.',
    terms: 'journal csv',
  },
};
