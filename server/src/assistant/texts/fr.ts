import type { AssistantTexts } from './en';

export const fr: AssistantTexts = {
  stopWords:
    'esp32 tin broche broches pin script code programme ecris fais fait faire cree veux voudrais besoin aide explique dis previens utiliser fonctionne signifie sert quoi quand comment si plus dire veut mesurer mesure lire capteur telephone depuis pendant fonctionnent',
  entryTerms: {
    alert: 'alarme alerte notification température réchauffe aquarium',
    at: 'coucher lever soleil lampe lumière soir',
    is_time_between: 'minuterie horaire lampe lumière matin quotidien jour',
    format_time: 'horloge date heure',
    fetch_json: 'api prix cours bitcoin',
    save_value: 'mémoriser conserver redémarrage',
    counter: 'impulsions pluie',
    relay: 'relais pompe lampe lumière prise sécurité ventilateur',
    pwm: 'varier variateur luminosité led',
    servo: 'servo nourrir distributeur trappe',
    input: 'mouvement présence intrus inondation courrier garage',
    ds18b20: 'température piscine aquarium',
    sht3x: 'humidité moisissure',
    bme280: 'station météo pression',
    ina219: 'courant consommation puissance',
    hcsr04: 'distance stationnement',
    ssd1306: 'écran oled',
    camera: 'caméra photo',
    max31855: 'barbecue four',
    buzzer: 'bip mélodie',
  },
  labelled: (label, text) => `${label}\u00a0: ${text}`,
  atLine: (line, text) => `Ligne ${line}\u00a0: ${text}`,
  omitted: (count) => `… et ${count} de plus`,
  seeAlso: 'Voir aussi',
  notInReference: (names) => `La référence ne contient rien sur ${names}.`,
  noScript:
    'Il n’y a aucun script à examiner. Collez-en un ici, ou choisissez une carte qui en a un.',
  write: {
    closest: (title) => `L’exemple le plus proche est ${title}.`,
    notTailored: (chip) =>
      `Ses broches conviennent à un ${chip}. Les broches et les nombres de votre question n’y sont pas reportés.`,
    deleteParts: 'Supprimez les lignes des composants que vous n’avez pas.',
    unsupported: 'Il ne peut pas tourner sur votre carte.',
    noMatch:
      'Aucun exemple ne s’en approche. Nommez le composant, comme DS18B20, relais ou servo, ou dites quoi mesurer ou commander.',
    notFound: (words) => `La recherche n’a rien trouvé pour «\u00a0${words}\u00a0».`,
    partialMatch: 'L’exemple ne fait peut-être pas ce que vous demandez.',
    notClose: 'Aucun exemple ne s’approche de votre question dans son ensemble.',
    askInstead: (words, title) =>
      `Demandez «\u00a0${words}\u00a0» pour obtenir l’exemple ${title}.`,
    adjust: 'Lignes à adapter',
    adjustments: {
      pins: 'les broches de votre câblage',
      alert: 'quand vous alerter, et le message',
      location: 'vos coordonnées',
      url: 'votre adresse web',
      time: 'l’heure',
      threshold: 'le seuil',
      range: 'la valeur initiale et la plage du curseur',
      text: 'le texte',
    },
  },
  explain: {
    scriptWords: ['script', 'code', 'programme', 'ceci'],
    noMatch:
      'Aucune entrée de la référence ne correspond. Nommez une commande ou un composant, comme `alert` ou `relay`, ou collez un script.',
    closest: 'Voici l’entrée la plus proche dans la référence.',
    optional: 'facultatif',
    arguments: 'Arguments',
    result: 'Résultat',
    members: 'Commandes et événements',
    wiring: 'Câblage',
    walkthrough: 'Voici ce que fait le script, de haut en bas.',
    fromLine: (line) => `À partir de la ligne ${line}`,
    ownFunction: 'Appelle une fonction par son nom',
    assignment: 'Donne une nouvelle valeur à la variable',
    unreadable: 'Des erreurs empêchent de lire le script. Essayez d’abord «\u00a0Corriger\u00a0».',
  },
  fix: {
    applied: 'Corrections',
    remaining: 'À vérifier vous-même',
    deviceErrors: 'Signalé récemment par la carte',
    rewire: 'Une broche a changé. Déplacez son fil avant d’envoyer le script.',
    tooLong:
      'Le script est trop long pour être affiché ici. L’éditeur propose chaque correction dans sa liste de problèmes.',
    noQuickFix: 'La vérification n’a pas de correction automatique pour ce script.',
    noErrors: 'La vérification ne trouve aucune erreur dans le script.',
    debuggingAdvice:
      'Elle ne sait pas si le script fait ce que vous vouliez. Ajoutez `print(valeur)` là où vous doutez, et regardez le terminal.',
  },
};
