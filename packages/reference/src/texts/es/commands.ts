export const commands = {
  publish_value: {
    summary: 'Muestra un valor en el panel',
    details:
      'El primer valor crea una tarjeta. Todos se guardan, así que puedes abrir su gráfica más tarde. Sin conexión, la placa retiene los valores y los envía al reconectarse.',
    terms: 'enviar publicar telemetría gráfica tarjeta mostrar',
  },
  create_slider: {
    summary: 'Añade un deslizador al panel',
    details:
      'Escríbelo después de `control name =`. La variable siempre contiene el número del deslizador.',
    terms: 'consigna regulador ajustar',
  },
  create_switch: {
    summary: 'Añade un interruptor al panel',
    details:
      'Escríbelo después de `control name =`. Para una bomba o un motor, añade `persistent: false`, para que no arranque tras un corte de luz.',
    terms: 'botón encender apagar',
  },
  create_text_input: {
    summary: 'Añade un campo de texto al panel',
    details:
      'Escríbelo después de `control name =`. La variable contiene lo último que escribiste.',
    terms: 'mensaje escribir',
  },
  create_position: {
    summary: 'Crea una posición con latitud y longitud',
    details: 'Publícala para obtener un mapa con el recorrido. Lee sus partes con `.lat` y `.lon`.',
    terms: 'mapa ubicación coordenadas recorrido',
  },
  print: {
    summary: 'Escribe una línea en la terminal',
    details: 'Si hay varios valores, se unen con espacios.',
    terms: 'imprimir consola depurar',
  },
  get_status: {
    summary: 'El chip, el firmware, la memoria y la señal wifi de la placa',
    details:
      'El mapa tiene las claves `chip`, `firmware`, `uptime_s`, `free_memory_kb`, `wifi_dbm` y `time`.',
    terms: 'rssi estado versión',
  },
  reboot_device: {
    summary: 'Reinicia la placa',
    details: 'Después, el script empieza de nuevo por su primera línea.',
    terms: 'reiniciar reset',
  },
  sleep: {
    summary: 'Espera antes de la siguiente línea',
    details:
      'Solo espera este bloque. Los demás bloques, el panel y la terminal siguen funcionando.',
    terms: 'esperar pausa retardo',
  },
  get_uptime: {
    summary: 'El tiempo desde que arrancó la placa',
    details: 'Divídelo por una unidad como `1s` para obtener un número. Nunca se desborda.',
    terms: 'transcurrido cronómetro',
  },
  get_timestamp: {
    summary: 'La hora actual en milisegundos desde 1970',
    details: 'Es `null` hasta que la placa sabe la hora.',
    terms: 'unix marca reloj',
  },
  get_hour: {
    summary: 'La hora actual, de 0 a 23',
    details: 'Usa tu zona horaria y es `null` hasta que la placa sabe la hora.',
    terms: 'reloj',
  },
  get_minute: {
    summary: 'El minuto actual, de 0 a 59',
    details: 'Es `null` hasta que la placa sabe la hora.',
    terms: 'reloj',
  },
  get_weekday: {
    summary: 'El día de la semana: lunes es 1, domingo es 7',
    details: 'Es `null` hasta que la placa sabe la hora.',
    terms: 'fecha',
  },
  format_time: {
    summary: 'Escribe la fecha o la hora como texto',
    details: 'Usa tu zona horaria y es `null` hasta que la placa sabe la hora.',
    terms: 'reloj año mes día',
  },
  is_time_between: {
    summary: 'Si la hora del día está dentro de un periodo',
    details:
      'El periodo puede cruzar la medianoche. En un bloque `every`, vuelve a ser correcto tras un corte de luz. Es `false` hasta que la placa sabe la hora.',
    terms: 'horario noche programador',
  },
  set_location: {
    summary: 'Indica dónde está la placa, para el amanecer y el atardecer',
    details: 'Llámalo una vez, fuera de los bloques. Basta con la localidad más cercana.',
    terms: 'sol ubicación',
  },
  abs: { summary: 'Un número sin su signo', terms: 'absoluto diferencia' },
  round: { summary: 'Redondea al número más cercano', terms: 'redondear decimales' },
  floor: { summary: 'Redondea hacia abajo a un entero', terms: 'redondear' },
  ceil: { summary: 'Redondea hacia arriba a un entero', terms: 'redondear' },
  min: { summary: 'El menor de varios valores', terms: 'mínimo' },
  max: { summary: 'El mayor de varios valores', terms: 'máximo' },
  clamp: { summary: 'Mantiene un valor entre dos límites', terms: 'limitar' },
  sqrt: { summary: 'La raíz cuadrada de un número', details: 'Un número negativo da `null`.' },
  pow: { summary: 'Eleva un número a una potencia', terms: 'exponente cuadrado' },
  sin: { summary: 'El seno de un ángulo', terms: 'onda trigonometría' },
  cos: { summary: 'El coseno de un ángulo', terms: 'onda trigonometría' },
  random: {
    summary: 'Un número aleatorio',
    details: 'Tiene decimales y siempre es menor que `max`. Usa `floor` para obtener un entero.',
    terms: 'dado azar',
  },
  map_range: {
    summary: 'Convierte un valor de un rango a otro',
    details: 'Un valor fuera del primer rango queda fuera del segundo. Usa `clamp` para evitarlo.',
    terms: 'escalar porcentaje calibrar',
  },
  compute_mean: {
    summary: 'La media de una lista de números',
    details: 'Una lista vacía, o que contiene `null`, da `null`.',
    terms: 'promedio suavizar',
  },
  get_length: { summary: 'El número de caracteres o elementos', terms: 'longitud tamaño' },
  format_number: {
    summary: 'Escribe un número como texto con decimales fijos',
    terms: 'convertir formato',
  },
  parse_number: {
    summary: 'Lee un número de un texto',
    details: 'También sirve la coma decimal. Un texto que no es un número da `null`.',
    terms: 'convertir',
  },
  split_string: { summary: 'Divide un texto en una lista de partes', terms: 'separar csv' },
  slice_string: {
    summary: 'Extrae una parte de un texto',
    details: 'Las posiciones empiezan en 0. Una negativa cuenta desde el final.',
    terms: 'subcadena recortar',
  },
  append_item: {
    summary: 'Añade un elemento al final de una lista',
    details:
      'Una lista que crece sin fin llena la memoria de la placa. Quita los elementos antiguos con `remove_item`.',
    terms: 'agregar',
  },
  remove_item: {
    summary: 'Quita un elemento de una lista y lo devuelve',
    terms: 'eliminar borrar',
  },
  fetch_json: {
    summary: 'Obtiene datos de una API web',
    details:
      'La placa consulta por sí misma, sin tu teléfono. Una petición que falla, tarda más de 10 segundos o devuelve más de 16 KB da `null`, y la terminal explica por qué.',
    terms: 'http https petición internet clima descargar',
  },
  fetch_text: {
    summary: 'Obtiene texto de una dirección web',
    details: 'Una petición que falla da `null`, y la terminal explica por qué.',
    terms: 'http https petición internet descargar',
  },
  post_json: {
    summary: 'Envía datos a una dirección web',
    details: 'Da la respuesta del servidor, o `null` si la petición falló.',
    terms: 'http https webhook petición subir',
  },
  save_value: {
    summary: 'Guarda un valor entre reinicios',
    details: 'Se conserva en la memoria flash de la placa. Guardar `null` lo borra.',
    terms: 'guardar recordar eeprom',
  },
  load_value: { summary: 'Recupera un valor guardado antes', terms: 'cargar eeprom' },
  read_file: {
    summary: 'Lee un archivo de texto de la placa',
    details: 'Un archivo que no existe da `null`.',
    terms: 'leer',
  },
  write_file: {
    summary: 'Escribe un archivo de texto en la placa',
    details: 'Reemplaza un archivo con el mismo nombre. Puedes abrirlo en Archivos.',
    terms: 'escribir',
  },
  append_file: {
    summary: 'Añade texto al final de un archivo',
    details: 'Crea el archivo si hace falta. Termina cada fila con `\\n`.',
    terms: 'registro csv',
  },
};
