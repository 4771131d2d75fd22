export const keywords = {
  config: {
    summary: 'Declara los componentes conectados a la placa',
    details:
      'Va al principio del script. Cada línea da nombre a un componente e indica sus pines. Cada pin solo se puede usar una vez.',
    terms: 'cableado configuración hardware periférico',
  },
  let: {
    summary: 'Crea una variable',
    details:
      'Fuera de los bloques, todo el script puede usarla. Dentro de un bloque, dura hasta su `end`. Para cambiarla después, omite `let`.',
    terms: 'asignar definir global',
  },
  control: {
    summary: 'Crea una variable que cambias desde el panel',
    details:
      'Tiene su propia tarjeta y conserva su valor tras reinicios y cortes de luz. Si el script le asigna un valor, la tarjeta lo muestra.',
    terms: 'remoto ajuste mando',
  },
  every: {
    summary: 'Repite un bloque a intervalos fijos',
    details:
      'El bloque se ejecuta una vez al inicio y luego en cada periodo, sin desfase. Si sigue ocupado cuando toca la siguiente vez, esa se omite.',
    terms: 'temporizador periódico cada repetir',
  },
  at: {
    summary: 'Ejecuta un bloque cada día a una hora fija',
    details:
      'Usa tu zona horaria en cuanto la placa sabe la hora. `sunrise` y `sunset` necesitan `set_location`. Si el horario debe resistir un corte de luz, usa `is_time_between`.',
    terms: 'diario horario reloj amanecer atardecer',
  },
  on: {
    summary: 'Ejecuta un bloque cuando cambia un control o hay un evento',
    details:
      '`on change` también se ejecuta una vez al inicio, para que las salidas coincidan con sus tarjetas. La página de cada componente indica sus eventos.',
    terms: 'disparador interrupción reaccionar',
  },
  alert: {
    summary: 'Envía una notificación cuando un valor cruza un límite',
    details:
      'Llega a tu teléfono aunque la app esté cerrada. Solo se repite después de que el valor haya vuelto a cruzar el límite, y como mucho una vez por minuto.',
    terms: 'push alarma alerta aviso umbral',
  },
  if: {
    summary: 'Ejecuta un bloque solo si se cumple una condición',
    details:
      'Compara con `==`, `!=`, `<`, `<=`, `>` o `>=`. Una condición que es `null`, como tras una lectura fallida, detiene esta ejecución con un error.',
    terms: 'decidir comparar condicional',
  },
  else: {
    summary: 'Se ejecuta si no se cumplió ninguna condición anterior',
    details: 'Usa `else if` para probar otra condición. Un solo `end` cierra toda la cadena.',
    terms: 'sino contrario',
  },
  for: {
    summary: 'Repite un bloque por cada número o elemento de una lista',
    details: 'Un rango incluye ambos extremos: `1 to 3` da 1, 2 y 3.',
    terms: 'bucle contar recorrer',
  },
  while: {
    summary: 'Repite un bloque mientras se cumpla una condición',
    details:
      'Los demás bloques siguen funcionando. Para repetir algo sin fin, `every` es más sencillo.',
    terms: 'bucle hasta',
  },
  break: { summary: 'Sale de un bucle antes de tiempo', terms: 'parar interrumpir' },
  continue: { summary: 'Salta a la siguiente vuelta de un bucle' },
  function: {
    summary: 'Define un comando propio',
    details: 'Defínelo fuera de los bloques y llámalo desde cualquier parte del script.',
    terms: 'función subrutina procedimiento',
  },
  return: {
    summary: 'Sale de una función y devuelve un resultado',
    details: 'En un bloque `every`, `at` u `on` termina esta ejecución.',
  },
  end: {
    summary: 'Cierra un bloque',
    details:
      'Cada bloque necesita uno. La sangría facilita la lectura, pero no cambia el significado.',
  },
  comment: {
    summary: 'Un comentario que la placa ignora',
    details: 'Va desde `#` hasta el final de la línea.',
    terms: 'nota',
  },
  operators: {
    summary: 'Calcular con números y compararlos',
    details:
      'Los decimales se escriben con punto. `%` da el resto de una división. `&`, `|`, `^`, `<<` y `>>` operan con bits.',
    terms: 'operadores sumar restar multiplicar dividir módulo igual',
  },
  string: {
    summary: 'Texto, con valores insertados entre llaves',
    details:
      'Un número entre llaves muestra como mucho dos decimales. Escribe `\\n` para un salto de línea, `\\"` para comillas y `\\{` para una llave.',
    terms: 'cadena unir concatenar',
  },
  duration: {
    summary: 'Una duración con su unidad',
    details:
      'Las unidades son `ms`, `s`, `min` y `h`. Multiplica un número por una unidad para obtener una duración, y divide por una para obtener un número.',
    terms: 'milisegundos segundos minutos horas',
  },
  list: {
    summary: 'Una lista: varios valores en orden',
    details: 'El primer elemento tiene el índice 0.',
    terms: 'array arreglo',
  },
  map: {
    summary: 'Valores que se consultan por su nombre',
    details: 'Las claves distinguen mayúsculas. Una clave que no existe da `null`.',
    terms: 'diccionario objeto campo json',
  },
  true: { summary: 'El valor para sí o encendido', terms: 'verdadero booleano' },
  false: { summary: 'El valor para no o apagado', terms: 'falso booleano' },
  null: {
    summary: 'Un valor que falta',
    details:
      'Una lectura o petición web fallida da `null`, igual que cualquier cálculo con él. Publicarlo no guarda nada. En una condición o para una salida es un error que pone las salidas en su estado seguro, así que comprueba antes con `== null`.',
    terms: 'nada vacío nulo fallo error',
  },
  and: { summary: 'Verdadero si se cumplen ambas condiciones', terms: 'lógica' },
  or: { summary: 'Verdadero si se cumple al menos una condición', terms: 'lógica' },
  not: {
    summary: 'Convierte verdadero en falso, y falso en verdadero',
    terms: 'lógica negar invertir',
  },
};
