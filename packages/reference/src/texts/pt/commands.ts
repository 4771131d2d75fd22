export const commands = {
  publish_value: {
    summary: 'Mostra um valor no painel',
    details:
      'O primeiro valor cria um cartão. Todos são guardados, para você abrir o gráfico depois. Sem conexão, a placa retém os valores e os envia ao se reconectar.',
    terms: 'enviar publicar telemetria gráfico cartão mostrar',
  },
  create_slider: {
    summary: 'Adiciona um controle deslizante ao painel',
    details: 'Escreva-o depois de `control name =`. A variável sempre contém o número do controle.',
    terms: 'setpoint dimmer ajustar',
  },
  create_switch: {
    summary: 'Adiciona um interruptor ao painel',
    details:
      'Escreva-o depois de `control name =`. Para uma bomba ou um motor, acrescente `persistent: false`, para que não religue após uma queda de energia.',
    terms: 'botão ligar desligar',
  },
  create_text_input: {
    summary: 'Adiciona um campo de texto ao painel',
    details:
      'Escreva-o depois de `control name =`. A variável contém o que você digitou por último.',
    terms: 'mensagem digitar',
  },
  create_position: {
    summary: 'Cria uma posição com latitude e longitude',
    details: 'Publique-a para obter um mapa com o trajeto. Leia suas partes com `.lat` e `.lon`.',
    terms: 'mapa localização coordenadas trajeto',
  },
  print: {
    summary: 'Escreve uma linha no terminal',
    details: 'Vários valores são unidos com espaços.',
    terms: 'imprimir console depurar',
  },
  get_status: {
    summary: 'O chip, o firmware, a memória e o sinal Wi-Fi da placa',
    details:
      'O mapa tem as chaves `chip`, `firmware`, `uptime_s`, `free_memory_kb`, `wifi_dbm` e `time`.',
    terms: 'wifi rssi estado versão',
  },
  reboot_device: {
    summary: 'Reinicia a placa',
    details: 'Depois, o script recomeça da primeira linha.',
    terms: 'reiniciar reset',
  },
  sleep: {
    summary: 'Espera antes da próxima linha',
    details: 'Só este bloco espera. Os outros blocos, o painel e o terminal continuam funcionando.',
    terms: 'esperar aguardar pausa atraso',
  },
  get_uptime: {
    summary: 'O tempo desde que a placa iniciou',
    details: 'Divida-o por uma unidade como `1s` para obter um número. Ele nunca estoura.',
    terms: 'decorrido cronômetro',
  },
  get_timestamp: {
    summary: 'A hora atual em milissegundos desde 1970',
    details: 'É `null` até a placa saber a hora.',
    terms: 'unix carimbo relógio',
  },
  get_hour: {
    summary: 'A hora atual, de 0 a 23',
    details: 'Usa seu fuso horário e é `null` até a placa saber a hora.',
    terms: 'relógio',
  },
  get_minute: {
    summary: 'O minuto atual, de 0 a 59',
    details: 'É `null` até a placa saber a hora.',
    terms: 'relógio',
  },
  get_weekday: {
    summary: 'O dia da semana: segunda é 1, domingo é 7',
    details: 'É `null` até a placa saber a hora.',
    terms: 'data',
  },
  format_time: {
    summary: 'Escreve a data ou a hora como texto',
    details: 'Usa seu fuso horário e é `null` até a placa saber a hora.',
    terms: 'relógio ano mês dia',
  },
  is_time_between: {
    summary: 'Se a hora do dia está dentro de um período',
    details:
      'O período pode cruzar a meia-noite. Em um bloco `every`, volta a ficar certo após uma queda de energia. É `false` até a placa saber a hora.',
    terms: 'horário noite agendar',
  },
  set_location: {
    summary: 'Indica onde a placa está, para o nascer e o pôr do sol',
    details: 'Chame-o uma vez, fora dos blocos. A cidade mais próxima já basta.',
    terms: 'localização',
  },
  abs: { summary: 'Um número sem o sinal', terms: 'absoluto módulo' },
  round: { summary: 'Arredonda para o número mais próximo', terms: 'arredondar decimais' },
  floor: { summary: 'Arredonda para baixo até um inteiro', terms: 'arredondar' },
  ceil: { summary: 'Arredonda para cima até um inteiro', terms: 'arredondar' },
  min: { summary: 'O menor de vários valores', terms: 'mínimo' },
  max: { summary: 'O maior de vários valores', terms: 'máximo' },
  clamp: { summary: 'Mantém um valor entre dois limites', terms: 'limitar' },
  sqrt: { summary: 'A raiz quadrada de um número', details: 'Um número negativo dá `null`.' },
  pow: { summary: 'Eleva um número a uma potência', terms: 'expoente quadrado' },
  sin: { summary: 'O seno de um ângulo', terms: 'onda trigonometria' },
  cos: { summary: 'O cosseno de um ângulo', terms: 'onda trigonometria' },
  random: {
    summary: 'Um número aleatório',
    details:
      'Ele tem casas decimais e é sempre menor que `max`. Use `floor` para obter um inteiro.',
    terms: 'dado sorteio',
  },
  map_range: {
    summary: 'Converte um valor de uma faixa para outra',
    details: 'Um valor fora da primeira faixa fica fora da segunda. Use `clamp` para evitar isso.',
    terms: 'escala porcentagem calibrar',
  },
  compute_mean: {
    summary: 'A média de uma lista de números',
    details: 'Uma lista vazia, ou que contém `null`, dá `null`.',
    terms: 'suavizar filtro',
  },
  get_length: { summary: 'O número de caracteres ou itens', terms: 'comprimento tamanho' },
  format_number: {
    summary: 'Escreve um número como texto com decimais fixos',
    terms: 'converter formatar',
  },
  parse_number: {
    summary: 'Lê um número de um texto',
    details: 'A vírgula decimal também funciona. Um texto que não é um número dá `null`.',
    terms: 'converter',
  },
  split_string: { summary: 'Divide um texto em uma lista de partes', terms: 'separar csv' },
  slice_string: {
    summary: 'Extrai uma parte de um texto',
    details: 'As posições começam em 0. Uma negativa conta a partir do fim.',
    terms: 'substring recortar',
  },
  append_item: {
    summary: 'Adiciona um item ao fim de uma lista',
    details:
      'Uma lista que cresce sem parar enche a memória da placa. Tire os itens antigos com `remove_item`.',
  },
  remove_item: { summary: 'Tira um item de uma lista e o devolve', terms: 'remover apagar' },
  fetch_json: {
    summary: 'Obtém dados de uma API web',
    details:
      'A placa consulta sozinha, sem o seu celular. Uma requisição que falha, leva mais de 10 segundos ou devolve mais de 16 KB dá `null`, e o terminal diz o motivo.',
    terms: 'http https requisição internet clima baixar',
  },
  fetch_text: {
    summary: 'Obtém texto de um endereço web',
    details: 'Uma requisição que falha dá `null`, e o terminal diz o motivo.',
    terms: 'http https requisição internet baixar',
  },
  post_json: {
    summary: 'Envia dados a um endereço web',
    details: 'Dá a resposta do servidor, ou `null` se a requisição falhou.',
    terms: 'http https webhook requisição',
  },
  save_value: {
    summary: 'Guarda um valor entre reinícios',
    details: 'Ele fica na memória flash da placa. Guardar `null` o apaga.',
    terms: 'salvar lembrar eeprom',
  },
  load_value: { summary: 'Recupera um valor guardado antes', terms: 'carregar eeprom' },
  read_file: {
    summary: 'Lê um arquivo de texto da placa',
    details: 'Um arquivo que não existe dá `null`.',
    terms: 'ler',
  },
  write_file: {
    summary: 'Grava um arquivo de texto na placa',
    details: 'Substitui um arquivo de mesmo nome. Você pode abri-lo em Arquivos.',
    terms: 'escrever',
  },
  append_file: {
    summary: 'Adiciona texto ao fim de um arquivo',
    details: 'Cria o arquivo se for preciso. Termine cada linha com `\\n`.',
    terms: 'registro csv',
  },
};
