export const es = {
  sentences: {
    abbreviations: `
      Sr., Sra., Srta., Sres., Dra., Dña., Lic., Lda., Ldo., Ing., Arq., Profa., Av., Avda., Pza.,
      Ctra., Cra., Sta., Sto., Dpto., Admón., Cta., Cód., Nro., Núm., Tfno., Vto., Cad., aprox.,
      ej., p.ej., EE.`,
    trailingAbbreviations: `
      Ud., Uds., Vd., Vds., UU., EE.UU., Cía., Ltda., Hnos., dcha., izq., comp., cáps., hs., km.,
      cm.`,
    numberAbbreviations: `
      pág., págs., párr., párrf., cap., Nº., ene., abr., may., ago., dic., lun., mié., jue., vie.,
      sáb., dom.`,
    sentenceStarters: `
      el, la, los, las, un, una, yo, él, ella, este, esta, esto, su, se, si, no, en, por, para,
      pero, qué, cómo, cuál, tome, gracias`,
  },
  calendar: {
    monthName: `
      enero, ene = 1; febrero, feb = 2; marzo, mar, mzo = 3; abril, abr = 4; mayo, may = 5;
      junio, jun = 6; julio, jul = 7; agosto, ago = 8; septiembre, setiembre, sep, set = 9;
      octubre, oct = 10; noviembre, nov = 11; diciembre, dic = 12`,
    weekday: `lunes, martes, miércoles, jueves, viernes, sábado, sábados, domingo, domingos`,
    shortWeekday: `lun, mié, jue, vie, sáb, dom`,
    dateFiller: `de, del, ro, ero`,
  },
  money: {
    currency: `
      dólar, dólares = dollar; U$S, dólar estadounidense, dólares estadounidenses,
      dólares americanos = USD; M.N., peso mexicano, pesos mexicanos = MXN; soles, PEN = PEN;
      UYU = UYU; quetzales, GTQ = GTQ; bolivianos = BOB; guaraníes, PYG = PYG; CRC = CRC; RD$ = DOP;
      dólares canadienses = CAD; pesos argentinos = ARS; pesos chilenos = CLP;
      pesos colombianos = COP; libra esterlina, libras esterlinas = GBP`,
    subunit: `céntimo, céntimos, centavo, centavos`,
    numberLink: `con, y`,
    creditMark: `a favor, a su favor, a tu favor`,
    multiplier: `mil, millón, millones`,
    unit: `unidades, uds, artículos, litros, minutos, puntos`,
  },
  bill: {
    partialPrefix: `mínimo`,
    amountDue: `
      a pagar, por pagar, a abonar, a ingresar, a cancelar, a cargar, importe pendiente,
      pendiente de pago, pago total, pago para no generar intereses`,
    debt: `deuda total, total deuda, saldo pendiente, saldo deudor, total pendiente, adeudado`,
    grandTotal: `
      total factura, total de la factura, importe factura, importe de la factura,
      importe de su factura, gran total, total general, saldo actual, saldo al corte`,
    total: `total`,
    balance: `saldo, pendiente, resto`,
    amountWord: `importe, monto, valor, suma`,
    billSubject: `
      actual, periodo, luz, electricidad, energía, gas, agua, teléfono, móvil, alquiler, renta,
      servicio, servicios, compra, venta, facturado, mensual, seguro`,
    notTotal: `
      base, imponible, sin, bruto, neto gravado, consumo, cantidad, ahorro, límite de crédito,
      disponible, intereses, propina, cuota, estimado, promedio, ejemplo`,
    rate: `al mes, por mes, al año`,
    otherPeriod: `anterior, anteriores, próximo, próxima, vencido, vencida, atrasado, último pago`,
    tax: `IVA, IGIC, IGV, ITBIS, impuesto, impuestos`,
    including: `incluido, incluye, con, IVA incluido, IVA incl, impuestos incluidos`,
    deduction: `
      pagado, pagos, su pago, abonado, abonos, anticipo, a cuenta, señal, descuento, descuentos,
      dto, subsidio`,
    rounding: `redondeo, ajuste`,
    tender: `efectivo, entregado`,
    card: `tarjeta`,
    change: `cambio, vuelto`,
    late: `
      después, recargo, mora, fuera de plazo, extemporáneo, segundo vencimiento, 2do vencimiento,
      2º vencimiento, 2do vto, 2º vto`,
    early: `pronto pago, descuento`,
    credit: `a favor, a su favor, a tu favor, a devolver, saldo acreedor, reembolso`,
    creditNotice: `
      nota de crédito, factura de abono, nada que pagar, no tiene que pagar, no debe pagar`,
    paidNotice: `factura pagada, estado pagado, estado pagada`,
    closedStatus: `
      pagado, pagada, cobrado, cobrada, cancelado, cancelada, anulado, anulada, ha sido pagada,
      ha sido anulada, presupuesto, cotización, fue pagada, fue anulada`,
    noPaymentNotice: `no es una factura, no es un recibo, no pagar, no pague, solo informativo`,
    bankStatement: `
      extracto bancario, extracto de cuenta, cuenta de ahorro, cuenta de ahorros, retiros, nómina`,
    dueDate: `
      vencimiento, vence, vto, venc, fecha límite, límite de pago, fecha de cargo, fecha cargo,
      fecha de cobro, fecha prevista de cargo, fecha prevista de cobro, fecha de adeudo,
      fecha máxima de pago, pago oportuno, último día de pago, pagar antes de, páguese antes de,
      pague hasta, 1er vencimiento, primer vencimiento, 1er vto`,
    paymentTerms: `condiciones de pago, plazo de pago`,
    payVerb: `pagar, pague, pago, abonar, abone, ingrese, fecha de pago`,
    debitVerb: `
      cargará, cargado, cargada, cargaremos, cobrará, cobraremos, debitará, adeudará,
      débito automático`,
    deadline: `antes de, antes del, hasta, hasta el, a más tardar el, antes del día, hasta el día`,
    onDate: `el, el día, a partir del`,
    otherDate: `
      emisión, corte, suspensión, lectura, contrato, CAE, CESP, recibido, realizado, oferta,
      promoción, sorteo`,
    customerNumber: `cuenta contrato, cuenta cliente, NIC, NIS`,
    customer: `cliente, abonado, suscriptor, usuario, socio`,
    account: `cuenta, cta`,
    serviceNumber: `
      no. de servicio, nº de servicio, número de servicio, nº de suministro, número de suministro,
      nº de contrato, nº contrato, no. de contrato, número de contrato, referencia del contrato,
      nº de póliza`,
    numberWord: `número, nº, nro, núm, código, cód, referencia`,
    bankDetail: `
      banco, bancaria, CLABE, CBU, transferencia, depósito, cuenta corriente, cuenta de cargo,
      beneficiario`,
    filler: `
      de, del, el, la, su, tu, es, en, fecha, factura, recibo, neto, mes, asciende a, será, se,
      este, esta, hoy, usted, le informamos que, le informamos de que, le recordamos que, gracias,
      por favor, ya está disponible, debe, por, un`,
    connective: `dentro de, mediante, que`,
  },
  medicine: {
    form: `
      comprimido, comprimidos, comp, tableta, tabletas, cápsula, cápsulas, pastilla, pastillas,
      gragea, grageas, jarabe, suspensión, solución oral, gota, gotas, colirio, pomada, ungüento,
      crema, sobres, inhalador, inyectable, ampolla, supositorio, parche`,
    strengthUnit: `UI, miligramos, microgramos`,
    doseWord: `dosis, posología, dosificación, modo de empleo`,
    expiry: `
      CAD, caducidad, caduca, vencimiento, vence, venc, vto, expira, expiración, válido hasta,
      usar antes de`,
    notExpiry: `receta, tarjeta, oferta`,
    packLabel: `lote, fab, fabricación, elab, elaboración`,
    nutrition: `
      información nutricional, información nutrimental, valor energético, calorías,
      grasas saturadas, hidratos de carbono, carbohidratos`,
    salutation: `
      estimado, estimada, estimados, querido, querida, apreciado, apreciada, muy señor mío,
      atentamente`,
  },
  directions: {
    of: `de`,
    purpose: `para`,
    number: `
      medio, media = 0.5; un, una, uno = 1; dos = 2; tres = 3; cuatro = 4; cinco = 5; seis = 6;
      siete = 7; ocho = 8; nueve = 9; diez = 10; once = 11; doce = 12; catorce = 14; quince = 15;
      veinte = 20; veintiún = 21; veinticuatro = 24; treinta = 30; un cuarto = 0.25`,
    times: `vez, veces, tomas`,
    perDay: `al día, por día, diario, diaria, diarios, diarias, a diario, diariamente`,
    everyDay: `cada día, todos los días`,
    every: `cada, c/, todas las`,
    minute: `minuto, minutos`,
    hour: `hora, horas, hs`,
    day: `día, días`,
    week: `semana, semanas`,
    month: `mes, meses`,
    year: `año, años`,
    timeOfDay: `
      la mañana, cada mañana, mañanas, desayuno, desayunar, al levantarse = morning;
      mediodía, almuerzo, almorzar = noon; tarde, tardes, merienda = afternoon;
      cena, cenar = evening;
      noche, noches, al acostarse, antes de acostarse, antes de dormir = night`,
    listedTime: `mañana = morning`,
    at: `a las`,
    meal: `
      comida, comidas, comer, alimento, alimentos, desayuno, desayunar, almuerzo, almorzar,
      merienda, cena, cenar`,
    before: `antes`,
    after: `después, tras, luego de`,
    with: `con, junto con, durante`,
    without: `sin, fuera, lejos`,
    emptyStomach: `en ayunas, en ayuno, estómago vacío`,
    for: `durante, por, duración, duración del tratamiento`,
    first: `primeros, primer, primera`,
    then: `
      luego, después, posteriormente, a continuación, seguido de, continuar con, reducir, disminuir,
      aumentar`,
    asNeeded: `necesario, necesita, necesidad, si precisa, a demanda, por razón necesaria`,
    irregular: `
      semanal, semanales, semanalmente, a la semana, por semana, alternos, día por medio, día sí,
      tercer día, interdiario, dosis única, fin de semana, fines de semana; quincenal = 14;
      mensual, al mes, por mes = 30; anual, al año = 365`,
    cycle: `ciclo, descanso, descansar, repetir`,
    maximum: `
      máximo, máxima, máx, hasta, más de, exceder, exceda, superar, supere, sobrepasar, como mucho,
      a lo sumo`,
    minimum: `al menos, por lo menos, mínimo`,
    condition: `si, cuando, en caso`,
    qualifier: `
      excepto, salvo, menos, mientras, durante, según, hoy, adicional, anterior, esta mañana,
      esta tarde, esta noche, despierto, ayer, anoche, ejemplo`,
    start: `empezar, empiece, comenzar, comience, iniciar, inicie, reanudar`,
    dateBound: `desde, hasta el, a partir del`,
    only: `solo, solamente, únicamente`,
    negation: `no, nunca, ni, evite, evitar`,
    stop: `suspender, suspenda, suspendido, deje de, dejar de, interrumpir, interrumpa`,
    optional: `puede, pueden`,
    verb: `
      tomar, tome, toma, tómese, tomarse, tomarlo, dar, administrar, aplicar, aplique, usar, use,
      ingerir, inhalar, instilar, disolver, masticar, colocar, poner, inyectar`,
    aside: `
      médico, farmacéutico, consulte, consultar, acuda, conservar, consérvese, mantener,
      manténgase, desechar, deseche, abierto, una vez abierto, contiene, conducir, embarazo,
      horario, caja, una vez reconstituido, una vez reconstituida, control, cita, revisión,
      receta, proteger`,
    and: `y, e`,
    or: `o, u`,
    rangeWord: `a`,
    article: `el, la, los, las, de, del, cada, una`,
    preposition: `a, al, en, para`,
    divided: `en, repartidos en, repartidas en, divididos en, divididas en`,
    doseUnit: `
      sobre, cucharada, cucharadas, cucharadita, cucharaditas, aplicación, inhalación, inhalaciones,
      disparos, óvulo, pulverización, pulverizaciones`,
    occasion: `aplicaciones`,
    drops: `gotas`,
    measureUnit: `unidades`,
    symptom: `dolor, fiebre`,
    neutral: `
      se, debe, es, este, medicamento, tratamiento, adultos, vía, boca, agua, vaso, ojo, ojos,
      cada ojo, oído, zona afectada, misma hora, y suspender, hasta terminar, antes de usar,
      según indicación, sin masticar, no masticar, otro, otra, entero, entera, abundante, poco,
      capa fina, piel, ambos, derecho, izquierdo, fosa nasal, debajo de la lengua,
      preferentemente, preferiblemente, seguidos, VO, recubierto, recubiertos, masticable,
      efervescente, subcutánea, tópica, consecutivos, de forma continua, un vaso, un poco, chupar,
      beber, tragar, usted, recomendada, habitual, bien, suavemente, aproximadamente, solución,
      polvo, contenido, lentamente, agitar, agítese, uso, externo, tópico, se recomienda,
      disuelto, disuelta, diluido, diluidas, enjuagar, frotar, sublingual, uniformemente,
      piel limpia, piel limpia y seca, juntos, juntas`,
  },
};
