import type { RefusalCode } from '@tinwire/protocol';
import type { MessageTable } from './messageTable';

export const serverRefusals: MessageTable<RefusalCode> = {
  'protocol-unsupported': {
    en: 'This server does not understand protocol version {version}. Flash the board again.',
    de: 'Dieser Server versteht Protokollversion {version} nicht. Flashe das Board erneut.',
    es: 'Este servidor no entiende la versión {version} del protocolo. Vuelve a flashear la placa.',
    fr: 'Ce serveur ne comprend pas la version {version} du protocole. Flashez de nouveau la carte.',
    pt: 'Este servidor não entende a versão {version} do protocolo. Grave a placa novamente.',
  },
  'frame-invalid': {
    en: 'The server refused data from the board ({reason}).',
    de: 'Der Server hat Daten des Boards abgelehnt ({reason}).',
    es: 'El servidor rechazó datos de la placa ({reason}).',
    fr: 'Le serveur a refusé des données de la carte ({reason}).',
    pt: 'O servidor recusou dados da placa ({reason}).',
  },
  'frame-rate-exceeded': {
    en: 'The board sent more than {limit} messages a second, so the server disconnected it.',
    de: 'Das Board hat mehr als {limit} Nachrichten pro Sekunde gesendet, deshalb hat der Server es getrennt.',
    es: 'La placa envió más de {limit} mensajes por segundo y el servidor la desconectó.',
    fr: 'La carte a envoyé plus de {limit} messages par seconde, le serveur l’a donc déconnectée.',
    pt: 'A placa enviou mais de {limit} mensagens por segundo, e o servidor a desconectou.',
  },
  'point-rate-exceeded': {
    en: 'The server stores up to {limit} values a second and dropped the rest. Publish less often.',
    de: 'Der Server speichert bis zu {limit} Werte pro Sekunde und hat den Rest verworfen. Veröffentliche seltener.',
    es: 'El servidor guarda hasta {limit} valores por segundo y descartó el resto. Publica con menos frecuencia.',
    fr: 'Le serveur enregistre jusqu’à {limit} valeurs par seconde et a ignoré le reste. Publiez moins souvent.',
    pt: 'O servidor guarda até {limit} valores por segundo e descartou o resto. Publique com menos frequência.',
  },
  'alert-rate-exceeded': {
    en: 'The server stores up to {limit} alerts a second and dropped the rest.',
    de: 'Der Server speichert bis zu {limit} Alarme pro Sekunde und hat den Rest verworfen.',
    es: 'El servidor guarda hasta {limit} alertas por segundo y descartó el resto.',
    fr: 'Le serveur enregistre jusqu’à {limit} alertes par seconde et a ignoré le reste.',
    pt: 'O servidor guarda até {limit} alertas por segundo e descartou o resto.',
  },
  'line-rate-exceeded': {
    en: 'The server stores up to {limit} lines a second and dropped the rest.',
    de: 'Der Server speichert bis zu {limit} Zeilen pro Sekunde und hat den Rest verworfen.',
    es: 'El servidor guarda hasta {limit} líneas por segundo y descartó el resto.',
    fr: 'Le serveur enregistre jusqu’à {limit} lignes par seconde et a ignoré le reste.',
    pt: 'O servidor guarda até {limit} linhas por segundo e descartou o resto.',
  },
  'point-too-old': {
    en: 'A value of {key} was not stored: its time is more than {days} days ago.',
    de: 'Ein Wert von {key} wurde nicht gespeichert: Sein Zeitpunkt liegt mehr als {days} Tage zurück.',
    es: 'No se guardó un valor de {key}: es de hace más de {days} días.',
    fr: 'Une valeur de {key} n’a pas été enregistrée : elle date de plus de {days} jours.',
    pt: 'Um valor de {key} não foi guardado: ele é de mais de {days} dias atrás.',
  },
  'point-type-mismatch': {
    en: 'A value of {key} was not stored: its type differs from that of the tile.',
    de: 'Ein Wert von {key} wurde nicht gespeichert: Sein Typ passt nicht zur Kachel.',
    es: 'No se guardó un valor de {key}: su tipo no coincide con el del mosaico.',
    fr: 'Une valeur de {key} n’a pas été enregistrée : son type diffère de celui de la tuile.',
    pt: 'Um valor de {key} não foi guardado: o tipo dele é diferente do tipo do bloco.',
  },
  'point-out-of-range': {
    en: 'A value of {key} was not stored: the number is too large.',
    de: 'Ein Wert von {key} wurde nicht gespeichert: Die Zahl ist zu groß.',
    es: 'No se guardó un valor de {key}: el número es demasiado grande.',
    fr: 'Une valeur de {key} n’a pas été enregistrée : le nombre est trop grand.',
    pt: 'Um valor de {key} não foi guardado: o número é grande demais.',
  },
  'tile-limit-reached': {
    en: 'There is no room for {key}: a board has up to {limit} tiles. Remove some that you no longer use.',
    de: 'Für {key} ist kein Platz: Ein Board hat bis zu {limit} Kacheln. Entferne welche, die du nicht mehr nutzt.',
    es: 'No hay espacio para {key}: una placa tiene hasta {limit} mosaicos. Quita los que ya no uses.',
    fr: 'Il n’y a plus de place pour {key} : une carte a au plus {limit} tuiles. Retirez celles qui ne servent plus.',
    pt: 'Não há espaço para {key}: uma placa tem até {limit} blocos. Remova os que você não usa mais.',
  },
};
