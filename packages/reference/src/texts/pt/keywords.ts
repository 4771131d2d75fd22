export const keywords = {
  config: {
    summary: 'Declara os componentes ligados à placa',
    details:
      'Vem no início do script. Cada linha dá nome a um componente e indica seus pinos. Cada pino só pode ser usado uma vez.',
    terms: 'ligação configuração hardware periférico',
  },
  let: {
    summary: 'Cria uma variável',
    details:
      'Fora dos blocos, todo o script pode usá-la. Dentro de um bloco, ela dura até o `end` dele. Para alterá-la depois, omita `let`.',
    terms: 'atribuir definir global',
  },
  control: {
    summary: 'Cria uma variável que você altera pelo painel',
    details:
      'Ela ganha um cartão próprio e mantém o valor após reinícios e quedas de energia. Se o script a altera, o cartão acompanha.',
    terms: 'remoto ajuste controle',
  },
  every: {
    summary: 'Repete um bloco em intervalos fixos',
    details:
      'O bloco roda uma vez no início e depois a cada período, sem acumular atraso. Se ainda estiver ocupado, a próxima execução é pulada.',
    terms: 'temporizador periódico cada repetir',
  },
  at: {
    summary: 'Executa um bloco todo dia em um horário fixo',
    details:
      'Usa seu fuso horário assim que a placa sabe a hora. `sunrise` e `sunset` precisam de `set_location`. Se o horário deve resistir a uma queda de energia, use `is_time_between`.',
    terms: 'diário agendar relógio amanhecer anoitecer sol',
  },
  on: {
    summary: 'Executa um bloco quando um controle muda ou ocorre um evento',
    details:
      '`on change` também roda uma vez no início, para que as saídas correspondam aos cartões. A página de cada componente lista seus eventos.',
    terms: 'gatilho interrupção reagir',
  },
  alert: {
    summary: 'Envia uma notificação quando um valor cruza um limite',
    details:
      'Ela chega ao celular mesmo com o app fechado. Só se repete depois que o valor volta a cruzar o limite, e no máximo uma vez por minuto.',
    terms: 'push alarme alerta aviso limiar',
  },
  if: {
    summary: 'Executa um bloco só se uma condição for verdadeira',
    details:
      'Compare com `==`, `!=`, `<`, `<=`, `>` ou `>=`. Uma condição que é `null`, como após uma leitura com falha, encerra esta execução com um erro.',
    terms: 'decidir comparar condicional',
  },
  else: {
    summary: 'Roda se nenhuma condição anterior foi verdadeira',
    details: 'Use `else if` para testar outra condição. Um único `end` fecha toda a cadeia.',
    terms: 'senão contrário',
  },
  for: {
    summary: 'Repete um bloco para cada número ou item de uma lista',
    details: 'Um intervalo inclui os dois extremos: `1 to 3` dá 1, 2 e 3.',
    terms: 'laço contar percorrer',
  },
  while: {
    summary: 'Repete um bloco enquanto uma condição for verdadeira',
    details:
      'Os outros blocos continuam rodando. Para repetir algo sem fim, `every` é mais simples.',
    terms: 'laço até',
  },
  break: { summary: 'Sai de um laço antes do fim', terms: 'parar interromper' },
  continue: { summary: 'Pula para a próxima volta de um laço' },
  function: {
    summary: 'Define um comando seu',
    details: 'Defina-o fora dos blocos e chame-o em qualquer parte do script.',
    terms: 'função rotina procedimento',
  },
  return: {
    summary: 'Sai de uma função e devolve um resultado',
    details: 'Em um bloco `every`, `at` ou `on`, encerra esta execução.',
  },
  end: {
    summary: 'Fecha um bloco',
    details: 'Todo bloco precisa de um. O recuo facilita a leitura, mas não muda o significado.',
  },
  comment: {
    summary: 'Um comentário que a placa ignora',
    details: 'Vai de `#` até o fim da linha.',
    terms: 'nota',
  },
  operators: {
    summary: 'Calcular com números e compará-los',
    details:
      'Os decimais são escritos com ponto. `%` dá o resto de uma divisão. `&`, `|`, `^`, `<<` e `>>` operam com bits.',
    terms: 'operadores somar subtrair multiplicar dividir módulo igual',
  },
  string: {
    summary: 'Texto, com valores inseridos entre chaves',
    details:
      'Um número entre chaves mostra no máximo duas casas decimais. Escreva `\\n` para uma nova linha, `\\"` para aspas e `\\{` para uma chave.',
    terms: 'cadeia juntar concatenar',
  },
  duration: {
    summary: 'Uma duração com sua unidade',
    details:
      'As unidades são `ms`, `s`, `min` e `h`. Multiplique um número por uma unidade para obter uma duração e divida por uma para obter um número.',
    terms: 'milissegundos segundos minutos horas',
  },
  list: {
    summary: 'Uma lista: vários valores em ordem',
    details: 'O primeiro item tem o índice 0.',
    terms: 'array vetor',
  },
  map: {
    summary: 'Valores que você consulta pelo nome',
    details: 'As chaves diferenciam maiúsculas. Uma chave que não existe dá `null`.',
    terms: 'dicionário objeto campo json',
  },
  true: { summary: 'O valor para sim ou ligado', terms: 'verdadeiro booleano' },
  false: { summary: 'O valor para não ou desligado', terms: 'falso booleano' },
  null: {
    summary: 'Um valor ausente',
    details:
      'Uma leitura ou requisição web com falha dá `null`, assim como qualquer cálculo com ele. Publicá-lo não guarda nada. Em uma condição ou para uma saída, é um erro que põe as saídas no estado seguro, então teste antes com `== null`.',
    terms: 'nada vazio nulo falha erro',
  },
  and: { summary: 'Verdadeiro se as duas condições forem verdadeiras', terms: 'lógica' },
  or: { summary: 'Verdadeiro se ao menos uma condição for verdadeira', terms: 'ou lógica' },
  not: {
    summary: 'Transforma verdadeiro em falso, e falso em verdadeiro',
    terms: 'não lógica negar inverter',
  },
};
