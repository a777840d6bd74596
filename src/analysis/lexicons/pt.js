export const pt = {
  sentences: {
    abbreviations: `
      Sr., Sra., Srta., Srs., Dra., Profa., Eng., Exmo., Exma., Ilmo., Av., Al., Trav., Pça., Rod.,
      Sta., Sto., Cód., Farm., resp., Venc., Val., Fab., aprox., ex., p.ex.`,
    trailingAbbreviations: `Ltda., Lda., Cia., Exa., Dto., Esq., comp., cáps.`,
    numberAbbreviations: `
      pág., págs., cap., núm., Nº., N.º., apto., ap., fev., abr., mai., ago., set., out., dez.,
      seg., qua., qui., sex., sáb., dom.`,
    sentenceStarters: `
      o, a, os, as, um, uma, eu, ele, ela, você, este, esta, isso, seu, sua, se, não, em, por, para,
      mas, como, tome, obrigado`,
  },
  calendar: {
    monthName: `
      janeiro, jan = 1; fevereiro, fev = 2; março, mar = 3; abril, abr = 4; maio, mai = 5;
      junho, jun = 6; julho, jul = 7; agosto, ago = 8; setembro, set = 9; outubro, out = 10;
      novembro, nov = 11; dezembro, dez = 12`,
    weekday: `
      segunda-feira, terça-feira, quarta-feira, quinta-feira, sexta-feira, sábado, domingo,
      segundas, terças, quartas, quintas, sextas, sábados, domingos`,
    shortWeekday: `segunda, terça, quarta, quinta, sexta, seg, ter, qua, qui, sex, sáb, dom`,
    dateFiller: `de`,
  },
  money: {
    currency: `
      reais = BRL; dólar, dólares = dollar; Kz, AOA = AOA; meticais, MZN = MZN;
      dólar americano, dólares americanos = USD; libra esterlina, libras esterlinas = GBP;
      pesos mexicanos = MXN`,
    subunit: `centavo, centavos, cêntimo, cêntimos`,
    numberLink: `e, com`,
    creditMark: `a seu favor`,
    multiplier: `mil, milhão, milhões`,
    unit: `unidades, itens, artigos, litros, minutos, pontos`,
  },
  bill: {
    partialPrefix: `mínimo`,
    amountDue: `a pagar, devido, a debitar, valor do documento, valor documento, valor do boleto`,
    debt: `saldo devedor, em dívida`,
    grandTotal: `
      total da fatura, total desta fatura, total da sua fatura, valor da fatura, total da factura,
      total da conta, valor da conta, total da nota, total geral, total do documento`,
    total: `total, valor cobrado`,
    balance: `saldo, restante`,
    amountWord: `valor, montante, importância`,
    billSubject: `
      atual, período, luz, energia, gás, água, telefone, celular, aluguel, renda, condomínio,
      mensalidade, serviço, serviços, compra, boleto, mensal, seguro`,
    notTotal: `
      sem, base de cálculo, consumo, quantidade, qtd, qtde, limite, disponível, parcela, parcelas,
      parcelado, parcelamento, financiado, encargos, aproximado, gorjeta, média, médio, exemplo`,
    rate: `por mês, ao mês, por ano`,
    otherPeriod: `anterior, anteriores, próximo, próxima, próximas, vencido, vencidas`,
    tax: `IVA, ICMS, ISS, IPI, IOF, PIS, COFINS, imposto, impostos, tributos`,
    including: `incluído, incluindo, inclui, com, c/ IVA, IVA incluído`,
    deduction: `
      pago, pagamentos, recebido, adiantamento, sinal, desconto, descontos, abatimento, deduções`,
    rounding: `arredondamento`,
    tender: `dinheiro, numerário`,
    card: `cartão, Pix`,
    change: `troco`,
    late: `após, depois, multa, juros, mora, atraso, com multa, com juros`,
    early: `antecipado, desconto, pontualidade`,
    credit: `a seu favor, saldo credor, a receber, a devolver, a restituir, a creditar, reembolso`,
    creditNotice: `nota de crédito, nada a pagar, não há valor a pagar, não é necessário pagar`,
    paidNotice: `fatura paga, conta paga, fatura quitada`,
    closedStatus: `
      pago, quitado, quitada, liquidado, liquidada, cancelado, cancelada, anulado, anulada,
      foi paga, foi cancelada, orçamento`,
    noPaymentNotice: `
      não é uma fatura, não é um boleto, não é uma cobrança, não pagar, não pague,
      simples conferência`,
    bankStatement: `extrato bancário, extrato de conta, extrato da conta, poupança, holerite`,
    dueDate: `
      vencimento, vence, venc, vencto, vcto, data limite, limite de pagamento, pagar até, pague até,
      pagável até, data de débito, data do débito, débito a partir de`,
    paymentTerms: `condições de pagamento, prazo de pagamento`,
    payVerb: `pagar, pague, pagamento, liquidar`,
    debitVerb: `debitado, debitada, débito automático, débito direto, será cobrado`,
    deadline: `até, até o dia, até ao dia, até dia, até a`,
    onDate: `em, no dia, dia, a partir de`,
    otherDate: `
      emissão, leitura, corte, contrato, processamento, não, recebido, efetuado, oferta, promoção,
      sorteio`,
    customerNumber: `conta contrato, conta cliente, seu código`,
    customer: `cliente, assinante, consumidor`,
    account: `conta`,
    serviceNumber: `
      unidade consumidora, UC, instalação, matrícula, nº do contrato, número do contrato,
      nº de contrato`,
    numberWord: `número, nº, núm, nro, código, cód`,
    bankDetail: `
      banco, agência, ag, NIB, conta corrente, transferência, depósito, beneficiário, favorecido,
      cedente`,
    filler: `
      de, do, da, o, a, é, sua, seu, para, data, fatura, líquido, mês, será, este, esta, deste,
      desta, hoje, ficou em, informamos que, lembramos que, obrigado, por favor,
      já está disponível, deve, um, nota fiscal, fiscal`,
    connective: `dentro de, via, que, pelo`,
  },
  medicine: {
    form: `
      comprimido, comprimidos, comp, cp, cápsula, cápsulas, drágea, drágeas, pastilha, xarope,
      suspensão, solução oral, gota, gotas, colírio, pomada, creme, sachê, saqueta, saquetas,
      inalador, injetável, ampola, supositório, adesivo`,
    strengthUnit: `UI, miligramas, microgramas`,
    doseWord: `dose, posologia, dosagem, modo de usar`,
    expiry: `VAL, validade, válido até, vencimento, venc, vence, usar até`,
    notExpiry: `receita, cartão, oferta`,
    packLabel: `lote, fab, fabricação, fabrico, manipulado`,
    nutrition: `
      informação nutricional, declaração nutricional, valor energético, calorias, carboidratos,
      gorduras`,
    salutation: `
      prezado, prezada, prezados, caro, cara, querido, querida, exmo, exma, atenciosamente`,
  },
  directions: {
    of: `de`,
    purpose: `para`,
    number: `
      meio, meia = 0.5; um, uma = 1; dois, duas = 2; três = 3; quatro = 4; cinco = 5; seis = 6;
      sete = 7; oito = 8; nove = 9; dez = 10; onze = 11; doze = 12; catorze, quatorze = 14;
      quinze = 15; vinte = 20; vinte e um = 21; vinte e quatro = 24; vinte e oito = 28; trinta = 30`,
    times: `vez, vezes, tomas, tomadas`,
    perDay: `ao dia, por dia, diário, diária, diários, diárias, diariamente`,
    everyDay: `todos os dias, todo dia`,
    every: `a cada, cada, todas as`,
    minute: `minuto, minutos`,
    hour: `hora, horas, hs`,
    day: `dia, dias`,
    week: `semana, semanas`,
    month: `mês, meses`,
    year: `ano, anos`,
    timeOfDay: `
      manhã, manhãs, café da manhã, café, pequeno-almoço, desjejum, ao acordar = morning;
      meio-dia, almoço = noon; tarde, lanche = afternoon; jantar = evening;
      noite, noites, ao deitar, antes de deitar, antes de dormir = night`,
    at: `às`,
    meal: `
      refeição, refeições, comer, comida, alimento, alimentos, alimentação, café da manhã, café,
      pequeno-almoço, desjejum, almoço, lanche, jantar`,
    before: `antes`,
    after: `após, depois, logo após`,
    with: `com, junto com, junto, durante`,
    without: `sem, fora, longe`,
    emptyStomach: `em jejum, estômago vazio`,
    for: `durante, por, por mais, duração, duração do tratamento`,
    first: `primeiros, primeiro, primeira`,
    then: `depois, em seguida, a seguir, seguido de, então, reduzir, diminuir, aumentar`,
    asNeeded: `necessário, necessidade, se precisar`,
    irregular: `
      semanal, semanais, semanalmente, por semana, na semana, alternados, dia sim, dose única,
      fim de semana, fins de semana; quinzenal = 14; mensal, ao mês, por mês = 30;
      anual, ao ano, por ano = 365`,
    cycle: `ciclo, pausa, repetir`,
    maximum: `
      máximo, máxima, máx, até, mais de, mais que, exceder, exceda, ultrapassar, ultrapasse`,
    minimum: `pelo menos, no mínimo, mínimo`,
    condition: `se, quando, caso, em caso`,
    qualifier: `
      exceto, salvo, menos, enquanto, durante, conforme, hoje, amanhã, crise, crises, anterior,
      esta manhã, esta tarde, esta noite, acordado, ontem, exemplo`,
    start: `começar, comece, iniciar, inicie, retomar`,
    dateBound: `desde, a partir de`,
    only: `só, somente, apenas`,
    negation: `não, nunca, nem, evite, evitar`,
    stop: `suspender, suspenda, suspenso, pare de, parar de, interromper, interrompa`,
    optional: `pode, podem`,
    verb: `
      tomar, tome, tomado, dar, administrar, aplicar, aplique, usar, use, ingerir, inalar, pingar,
      instilar, dissolver, mastigar, colocar, injetar`,
    aside: `
      médico, farmacêutico, consulte, procure, conservar, conserve, manter, mantenha, descartar,
      aberto, após aberto, após abertura, contém, dirigir, conduzir, gravidez, horário, caixa,
      válido, após preparo, após o preparo, após reconstituição, retorno, retornar, consulta,
      receita, prescrição, proteger`,
    and: `e`,
    or: `ou`,
    rangeWord: `a, em`,
    article: `o, a, os, as, de, do, da, dos, das, cada, uma, principais`,
    preposition: `ao, em, no, na, nos, nas, pela, pelo, para`,
    divided: `em, divididos em, divididas em`,
    doseUnit: `
      colher, colheres, medida, aplicação, jato, jatos, inalação, inalações, óvulo, envelope,
      borrifada, borrifadas, colher de chá, colheres de chá, colher de sopa, colheres de sopa,
      colher de café, colheres de café`,
    occasion: `aplicações`,
    drops: `gotas`,
    measureUnit: `unidades`,
    symptom: `dor, febre`,
    neutral: `
      deve, ser, este, medicamento, tratamento, adultos, uso, contínuo, interno, via, boca, água,
      copo, olho, olhos, cada olho, cada narina, ouvido, mesmo horário, e suspender, até terminar,
      antes de usar, conforme orientação, sem mastigar, não mastigar, outro, outra, inteiro,
      inteira, bastante, camada fina, pele, área afetada, ambos, direito, esquerdo,
      preferencialmente, de preferência, seguidos, VO, revestido, revestidos, mastigável,
      efervescente, subcutânea, tópico, consecutivos, um copo, um pouco, chupar, beber, engolir,
      diluir, você, recomendada, habitual, bem, suavemente, aproximadamente, solução, pó,
      conteúdo, lentamente, agitar, agite, externo, recomenda-se, dissolvido, diluído, diluídas,
      bochechar, massagear, passar, local, afetado, pele limpa, pele limpa e seca, juntos, juntas`,
  },
};
