const GLYPH_WIDTH = 5;
/** A character's cell: its glyph and one blank column. */
export const CELL_WIDTH = GLYPH_WIDTH + 1;
export const CELL_HEIGHT = 8;

const CHARACTERS =
  ' !"#$%&\'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNO' +
  'PQRSTUVWXYZ[\\]^_`abcdefghijklmnopqrstuvwxyz{|}~' +
  '°€£ßµ¡¿œŒ²…·♥àáâãäèéêëìíîïñòóôõöùúûüÀÁÂÃÄÈÉÊËÌÍÎÏÑÒÓÔÕÖÙÚÛÜçÇ';

// One byte a column in hexadecimal, with bit 0 at the top. As a string it stays in the board's flash.
const GLYPH_COLUMNS =
  '000000000000005f00000003000300147f147f14242a7f2a1223130864623649552250' + // space ! " # $ % &
  '0000030000001c2241000041221c0014083e081408083e080800806000000808080808' + // ' ( ) * + , -
  '006060000060100804033e5149453e00427f4000426151494622414949361814127f10' + // . / 0 1 2 3 4
  '27454545393e4949493001017905033649494936064949493e00363600000056360000' + // 5 6 7 8 9 : ;
  '08142241001414141414004122140802015109063e415d551e7e0909097e7f49494936' + // < = > ? @ A B
  '3e414141227f4141413e7f494949417f090909013e4149493a7f0808087f00417f4100' + // C D E F G H I
  '204040403f7f081422417f404040407f020c027f7f0204087f3e4141413e7f09090906' + // J K L M N O P
  '3e4151215e7f09091966264949493201017f01013f4040403f0f3040300f7f2018207f' + // Q R S T U V W
  '631408146303047804036151494543007f41410003040810600041417f000402010204' + // X Y Z [ \ ] ^
  '8080808080000102000020545454787f444444383844444444384444447f3854545458' + // _ ` a b c d e
  '047e05050018a4a4a47c7f0404047800447d40004080847d007f1018244000013f4040' + // f g h i j k l
  '7c047c04787c040404783844444438fc2424241818242424fc7c080404084854545424' + // m n o p q r s
  '043f4444403c4040407c1c2040201c3c4030403c44281028441ca0a0a07c4464544c44' + // t u v w x y z
  '000836414100007f0000414136080008040810080609090600143e555541487e494142' + // { | } ~ ° € £
  '7e01494e30fc40403c4000007d0000304845402038443854583e417f494900090d0a00' + // ß µ ¡ ¿ œ Œ ²
  '400040004000000800000c1e3c1e0c2055565478205456557820565556782255555679' + // … · ♥ à á â ã
  '2055545578385556545838545655583856555658385554555800457e400000447e4100' + // ä è é ê ë ì í
  '00467d420000457c41007e050506793845464438384446453838464546383a45454639' + // î ï ñ ò ó ô õ
  '38454445383c4142407c3c4042417c3c4241427c3c4140417c78151614787814161578' + // ö ù ú û ü À Á
  '78161516787a1515167978151415787c555654447c545655447c565556447c55545544' + // Â Ã Ä È É Ê Ë
  '00457e440000447e450000467d460000457c45007e0911227d38454644383844464538' + // Ì Í Î Ï Ñ Ò Ó
  '38464546383a4545463938454445383c4142403c3c4042413c3c4241423c3c4140413c' + // Ô Õ Ö Ù Ú Û Ü
  '3844c444443e41c14122'; // ç Ç

/** Typography that phone keyboards produce, and the character that is drawn for it. */
const SUBSTITUTES: [characters: string, substitute: string][] = [
  ['‘’‚´', "'"],
  ['“”„«»', '"'],
  ['–—−', '-'],
  ['\u00a0\u202f\t\n', ' '],
  ['º', '°'],
  ['μ', 'µ'],
  ['•', '·'],
  ['×', 'x'],
  ['❤', '♥'],
];

/** A carriage return and the variation selector that follows an emoji. */
const INVISIBLE_CHARACTERS = '\r\ufe0f';

function findGlyphIndex(character: string): number {
  const index = CHARACTERS.indexOf(character);
  if (index !== -1) return index;
  const substitute = SUBSTITUTES.find(([characters]) => characters.includes(character))?.[1];
  return CHARACTERS.indexOf(substitute ?? '?');
}

/** Returns one byte for each visible character. */
export function listGlyphIndexes(text: string): Uint8Array {
  const glyphIndexes = new Uint8Array(text.length);
  let cellCount = 0;
  for (const character of text) {
    if (INVISIBLE_CHARACTERS.includes(character)) continue;
    glyphIndexes[cellCount++] = findGlyphIndex(character);
  }
  return glyphIndexes.subarray(0, cellCount);
}

/** Returns one byte for each column of pixels, with bit 0 at the top. */
export function renderGlyphs(glyphIndexes: Uint8Array): Uint8Array {
  const columns = new Uint8Array(glyphIndexes.length * CELL_WIDTH);
  glyphIndexes.forEach((glyphIndex, cellIndex) => {
    for (let column = 0; column < GLYPH_WIDTH; column++) {
      const digitOffset = (glyphIndex * GLYPH_WIDTH + column) * 2;
      const digits = GLYPH_COLUMNS.slice(digitOffset, digitOffset + 2);
      columns[cellIndex * CELL_WIDTH + column] = parseInt(digits, 16);
    }
  });
  return columns;
}

export function renderText(text: string): Uint8Array {
  return renderGlyphs(listGlyphIndexes(text));
}
