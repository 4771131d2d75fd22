export const keywords = {
  config: {
    summary: 'Déclare les composants branchés sur la carte',
    details:
      'Ce bloc ouvre le script. Chaque ligne nomme un composant et indique ses broches. Une broche ne sert qu’une fois.',
    terms: 'câblage configuration matériel périphérique',
  },
  let: {
    summary: 'Crée une variable',
    details:
      'Hors de tout bloc, le script entier peut l’utiliser. Dans un bloc, elle dure jusqu’à son `end`. Pour la modifier ensuite, omettez `let`.',
    terms: 'affecter définir globale',
  },
  control: {
    summary: 'Crée une variable réglable depuis le tableau de bord',
    details:
      'Elle a sa propre tuile et garde sa valeur après un redémarrage ou une coupure. Si le script la modifie, la tuile suit.',
    terms: 'télécommande réglage contrôle',
  },
  every: {
    summary: 'Répète un bloc à intervalle fixe',
    details:
      'Le bloc s’exécute une fois au démarrage, puis à chaque période, sans dérive. S’il est encore occupé, le passage suivant est sauté.',
    terms: 'minuterie périodique chaque répéter',
  },
  at: {
    summary: 'Exécute un bloc chaque jour à heure fixe',
    details:
      'Il suit votre fuseau horaire dès que la carte connaît l’heure. `sunrise` et `sunset` demandent `set_location`. Pour un horaire qui doit résister à une coupure, utilisez `is_time_between`.',
    terms: 'quotidien horaire horloge lever coucher soleil',
  },
  on: {
    summary: 'Exécute un bloc quand un contrôle change ou qu’un événement survient',
    details:
      '`on change` s’exécute aussi une fois au démarrage, pour que les sorties correspondent à leurs tuiles. La page de chaque composant liste ses événements.',
    terms: 'déclencheur interruption réagir',
  },
  alert: {
    summary: 'Envoie une notification quand une valeur franchit une limite',
    details:
      'Elle arrive sur votre téléphone même si l’app est fermée. Elle ne se répète qu’après un retour de la valeur de l’autre côté de la limite, et au plus une fois par minute.',
    terms: 'push alarme alerte avertir seuil',
  },
  if: {
    summary: 'Exécute un bloc seulement si une condition est vraie',
    details:
      'Comparez avec `==`, `!=`, `<`, `<=`, `>` ou `>=`. Une condition qui vaut `null`, comme après une mesure ratée, arrête ce passage avec une erreur.',
    terms: 'décider comparer test',
  },
  else: {
    summary: 'S’exécute si aucune condition précédente n’était vraie',
    details:
      'Utilisez `else if` pour tester une autre condition. Un seul `end` ferme toute la chaîne.',
    terms: 'sinon autrement',
  },
  for: {
    summary: 'Répète un bloc pour chaque nombre ou élément d’une liste',
    details: 'Une plage inclut ses deux bornes : `1 to 3` donne 1, 2 et 3.',
    terms: 'boucle compter parcourir',
  },
  while: {
    summary: 'Répète un bloc tant qu’une condition est vraie',
    details:
      'Les autres blocs continuent pendant ce temps. Pour répéter sans fin, `every` est plus simple.',
    terms: 'boucle pendant',
  },
  break: { summary: 'Quitte une boucle avant la fin', terms: 'arrêter sortir' },
  continue: { summary: 'Passe au tour suivant d’une boucle' },
  function: {
    summary: 'Définit votre propre commande',
    details: 'Définissez-la hors de tout bloc, puis appelez-la n’importe où dans le script.',
    terms: 'fonction routine procédure',
  },
  return: {
    summary: 'Quitte une fonction et renvoie un résultat',
    details: 'Dans un bloc `every`, `at` ou `on`, il termine ce passage.',
  },
  end: {
    summary: 'Ferme un bloc',
    details:
      'Chaque bloc a le sien. L’indentation facilite la lecture, mais ne change pas le sens.',
  },
  comment: {
    summary: 'Un commentaire que la carte ignore',
    details: 'Il va de `#` à la fin de la ligne.',
    terms: 'note',
  },
  operators: {
    summary: 'Calculer avec des nombres et les comparer',
    details:
      'Les décimales s’écrivent avec un point. `%` donne le reste d’une division. `&`, `|`, `^`, `<<` et `>>` agissent sur les bits.',
    terms: 'opérateurs addition soustraction multiplier diviser modulo égal',
  },
  string: {
    summary: 'Du texte, avec des valeurs insérées entre accolades',
    details:
      'Un nombre entre accolades affiche au plus deux décimales. Écrivez `\\n` pour un saut de ligne, `\\"` pour un guillemet et `\\{` pour une accolade.',
    terms: 'chaîne joindre concaténer',
  },
  duration: {
    summary: 'Une durée avec son unité',
    details:
      'Les unités sont `ms`, `s`, `min` et `h`. Multipliez un nombre par une unité pour obtenir une durée, et divisez par une unité pour obtenir un nombre.',
    terms: 'millisecondes secondes minutes heures',
  },
  list: {
    summary: 'Une liste : plusieurs valeurs dans l’ordre',
    details: 'Le premier élément a l’indice 0.',
    terms: 'array tableau',
  },
  map: {
    summary: 'Des valeurs que l’on retrouve par leur nom',
    details: 'Les clés distinguent les majuscules. Une clé absente donne `null`.',
    terms: 'dictionnaire objet champ json',
  },
  true: { summary: 'La valeur pour oui ou allumé', terms: 'vrai booléen' },
  false: { summary: 'La valeur pour non ou éteint', terms: 'faux booléen' },
  null: {
    summary: 'Une valeur manquante',
    details:
      'Une mesure ou une requête web ratée donne `null`, comme tout calcul qui l’utilise. La publier n’enregistre rien. Dans une condition ou pour une sortie, c’est une erreur qui met les sorties dans leur état sûr : testez d’abord avec `== null`.',
    terms: 'rien vide échec erreur',
  },
  and: { summary: 'Vrai si les deux conditions sont vraies', terms: 'et logique' },
  or: { summary: 'Vrai si au moins une condition est vraie', terms: 'ou logique' },
  not: { summary: 'Change vrai en faux, et faux en vrai', terms: 'non logique négation inverser' },
};
