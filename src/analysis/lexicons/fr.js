export const fr = {
  sentences: {
    abbreviations: `
      MM., Mme., Mlle., Pr., Ste., av., bd., boul., réf., tél., env., cf., ex., p.ex., c.-à-d., apr.`,
    trailingAbbreviations: `Cie., cp., comp., gél., J.-C.`,
    numberAbbreviations: `
      chap., app., janv., fév., févr., avr., juil., juill., déc., lun., mer., jeu., ven., sam., dim.`,
    sentenceStarters: `
      le, la, les, un, une, je, il, elle, nous, vous, ils, ce, cette, votre, si, ne, en, pour, mais,
      prenez, veuillez, merci`,
  },
  calendar: {
    monthName: `
      janvier, janv = 1; février, févr, fév = 2; mars = 3; avril, avr = 4; mai = 5; juin = 6;
      juillet, juill, juil = 7; août, aoû = 8; septembre, sept = 9; octobre, oct = 10;
      novembre, nov = 11; décembre, déc = 12`,
    weekday: `
      lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche, lundis, mardis, mercredis, jeudis,
      vendredis, samedis, dimanches`,
    shortWeekday: `lun, mer, jeu, ven, sam, dim`,
    dateFiller: `er, ème`,
  },
  money: {
    currency: `
      franc, francs = franc; XOF = XOF; XAF = XAF; MAD = MAD; DZD = DZD; $ US,
      dollars US, dollar américain, dollars américains = USD; $ CA, $ CAN, dollars canadiens = CAD;
      livre sterling, livres sterling = GBP; francs suisses = CHF; pesos mexicains = MXN`,
    subunit: `centime, centimes`,
    numberLink: `et`,
    creditMark: `en votre faveur`,
    multiplier: `mille, millions, milliard, milliards`,
    unit: `unités, article, articles`,
  },
  bill: {
    amountDue: `
      à payer, à régler, à verser, à acquitter, à prélever, montant dû, total dû, solde dû,
      somme due, reste dû, montant prélevé, montant exigible`,
    debt: `restant dû`,
    grandTotal: `
      total TTC, montant TTC, facture TTC, total général, total facture, total de la facture,
      montant de la facture, montant de votre facture, montant de la présente facture`,
    total: `total, TTC`,
    balance: `solde, reste`,
    amountWord: `montant, somme`,
    billSubject: `
      période, mois, électricité, énergie, gaz, eau, téléphone, loyer, cotisation, abonnement,
      commande, achats, assurance`,
    subtotal: `sous-total`,
    notTotal: `
      HT, HTVA, hors, minimum, minimal, brut, consommation, quantité, qté, nombre, économies,
      plafond, mensualité, intérêts, pourboire, estimé, moyen, moyenne, exemple`,
    rate: `par mois, par an`,
    otherPeriod: `
      précédent, précédente, antérieur, ancien, prochain, prochaine, dernière, impayé, arriéré`,
    tax: `TVA, TPS, TVQ, taxe, taxes`,
    including: `
      dont, inclus, incluse, y compris, avec, TVA incluse, TVA comprise, taxes incluses,
      taxes comprises, toutes taxes comprises, après remise, après déduction`,
    deduction: `
      payé, déjà, versé, acompte, acomptes, arrhes, reçu, paiements, règlements, remise, remises,
      réduction`,
    rounding: `arrondi`,
    tender: `espèces`,
    card: `carte, CB`,
    change: `rendu, monnaie`,
    late: `après, retard, majoré, majorée, majoration, pénalité, pénalités`,
    early: `escompte, anticipé, minoré, minorée`,
    credit: `en votre faveur, solde créditeur, trop-perçu, à rembourser, à vous rembourser, avoir`,
    creditNotice: `facture d'avoir, avoir n°, note de crédit, rien à payer, rien à régler`,
    paidNotice: `facture acquittée, facture payée, facture réglée`,
    closedStatus: `
      payé, payée, réglé, réglée, acquitté, acquittée, soldée, annulé, annulée, a été réglée,
      a été annulée, devis`,
    noPaymentNotice: `pas une facture, ne pas payer, ne payez pas, ne pas régler`,
    bankStatement: `
      relevé bancaire, relevé de compte, extrait de compte, retraits, bulletin de paie`,
    dueDate: `
      échéance, date limite, limite de paiement, limite de règlement, date de prélèvement,
      date du prélèvement, date d'exigibilité, exigible le`,
    paymentTerms: `
      conditions de paiement, conditions de règlement, délai de paiement, payable à réception`,
    payVerb: `payer, payez, régler, réglez, paiement, règlement`,
    debitVerb: `
      prélevé, prélevée, prélevés, montant prélevé, prélèvement, prélèverons, sera débité,
      sera débitée`,
    deadline: `avant le, au plus tard le, jusqu'au, d'ici le, pour le`,
    onDate: `le, à partir du, vers le`,
    otherDate: `émission, émise, relevé, contrat, coupure, pas, reçu, effectué, offre, valable`,
    customerNumber: `compte client, compte de contrat`,
    customer: `client, abonné, adhérent, usager, sociétaire, assuré, locataire`,
    account: `compte`,
    serviceNumber: `
      n° de contrat, n° contrat, numéro de contrat, référence contrat, n° d'abonnement`,
    numberWord: `numéro, n°, référence, réf, identifiant`,
    bankDetail: `banque, bancaire, bancaires, RIB, guichet, virement, bénéficiaire`,
    filler: `
      de, du, le, la, votre, est, en, facture, à, d', l', date d', s'élève à, sera, ce, cette,
      vous, il vous, nous vous informons que, nous vous rappelons que, merci, veuillez,
      est disponible, doit être, d'un, restant, pour, au`,
    connective: `sous, par, qui`,
  },
  medicine: {
    form: `
      comprimé, comprimés, cp, cpr, gélule, gélules, cachet, cachets, pilule, sirop,
      solution buvable, goutte, gouttes, collyre, pommade, crème, inhalateur, injectable, ampoule,
      ampoules, suppositoire, emplâtre, seringue, suppositoires, ovule, ovules, pastille, pastilles,
      dispositif transdermique, lyophilisat`,
    strengthUnit: `UI, milligrammes, microgrammes, milligramme, microgramme`,
    doseWord: `dose, posologie, mode d'emploi`,
    expiry: `
      péremption, pér, périme, expire, à utiliser avant, utiliser avant, à utiliser avant fin`,
    notExpiry: `ordonnance, carte, offre`,
    packLabel: `fab, fabrication, fabriqué`,
    nutrition: `
      valeurs nutritionnelles, valeur nutritive, déclaration nutritionnelle, glucides, lipides,
      matières grasses`,
    salutation: `cher, chère, chers, madame monsieur, bonjour, cordialement, veuillez agréer`,
  },
  directions: {
    of: `de`,
    purpose: `pour, contre`,
    number: `
      demi, un demi, une demi = 0.5; un, une = 1; deux = 2; trois = 3; quatre = 4; cinq = 5;
      six = 6; sept = 7; huit = 8; neuf = 9; dix = 10; onze = 11; douze = 12; quatorze = 14;
      quinze = 15; vingt = 20; vingt et un = 21; vingt-quatre = 24; vingt-huit = 28; trente = 30;
      quart, un quart = 0.25; trois quarts = 0.75`,
    times: `fois, prise, prises`,
    perDay: `par jour, quotidien, quotidienne, quotidiennement, par 24 heures, par 24 h`,
    everyDay: `chaque jour, tous les jours`,
    every: `toutes les, tous les, chaque, aux`,
    hour: `heure, heures`,
    day: `jour, jours, j, nuits`,
    week: `semaine, semaines, sem`,
    month: `mois`,
    year: `an, ans, année, années`,
    timeOfDay: `
      matin, matins, au lever, au réveil, petit-déjeuner = morning; midi, déjeuner = noon;
      après-midi, goûter = afternoon; soir, soirs, dîner, souper = evening;
      nuit, coucher, avant le coucher, avant de dormir = night`,
    at: `à`,
    meal: `repas, manger, nourriture, aliments, petit-déjeuner, déjeuner, goûter, dîner, souper`,
    before: `avant`,
    after: `après, à la fin`,
    with: `avec, pendant, au cours, au milieu, au moment, lors, au début`,
    without: `sans, en dehors, à distance, hors`,
    food: `en mangeant = with`,
    emptyStomach: `à jeun, estomac vide`,
    for: `
      pendant, durant, pour, durée, durée du traitement, QSP, pour une durée de,
      pendant une durée de`,
    first: `premiers, premier, première`,
    then: `puis, ensuite, suivi de, diminuer, réduire, augmenter`,
    asNeeded: `besoin, nécessaire, à la demande`,
    irregular: `
      hebdomadaire, par semaine, jour sur deux, soir sur deux, matin sur deux, jour sur 2,
      en alternance, dose unique, prise unique, week-end, en semaine, jours pairs, jours impairs;
      mensuel, mensuelle, par mois = 30; par trimestre = 90; par an, annuel, annuelle = 365`,
    cycle: `pause, répéter, renouveler après`,
    maximum: `maximale, jusqu'à, plus de, dépasser, au plus, moins de, maxi`,
    minimum: `au moins`,
    condition: `si, s'il, quand, lorsque, en cas`,
    qualifier: `
      sauf, pendant, lors, selon, dès, tant que, aujourd'hui, demain, veille, supplémentaire,
      ancienne, précédente, journée, ce matin, ce midi, ce soir, lendemain, hier, exemple`,
    start: `commencer, commencez, débuter, reprendre`,
    dateBound: `jusqu'au, à partir du`,
    only: `seulement, uniquement`,
    negation: `ne, pas, jamais, ni, éviter, évitez`,
    stop: `arrêter, arrêtez, arrêté, arrêt, cesser, cessez, interrompre, suspendre, ne plus`,
    optional: `peut, peuvent`,
    verb: `
      prendre, prenez, pris, donner, donnez, administrer, appliquer, appliquez, inhaler, instiller,
      injecter, dissoudre, croquer, mettre, poser, changer, pulvériser`,
    aside: `
      médecin, pharmacien, consulter, consultez, avis, conserver, conservez, tenir, jeter,
      ouverture, après ouverture, contient, conduire, grossesse, ouvert, boîte, renouvelable,
      après reconstitution, contrôle, rendez-vous, ordonnance, protéger`,
    and: `et`,
    or: `ou`,
    rangeWord: `à`,
    article: `le, la, les, de, du, des, un, d'un, chaque`,
    preposition: `à, au, en, dans, sur, par`,
    divided: `en, répartis en, réparties en, à répartir en`,
    doseUnit: `
      cuillère, cuillères, cuillerée, applications, bouffée, bouffées, pulvérisation,
      pulvérisations, cuillerées, cuillère à café, cuillères à café, cuillère à soupe,
      cuillères à soupe, cuillère-mesure, cuillères-mesure, dose-poids, unidose`,
    occasion: `applications, instillations, injections`,
    drops: `gouttes`,
    measureUnit: `unités, unité, gramme, grammes`,
    symptom: `douleur, douleurs, fièvre`,
    neutral: `
      ce, être, médicament, traitement, adulte, adultes, voie, orale, sous-cutanée, bouche, eau,
      d'eau, verre, grand, œil, yeux, chaque œil, chaque narine, oreille, peau, même heure,
      puis arrêter, avant emploi, avant usage, sans croquer, ne pas croquer, ne pas avaler,
      entier, couche mince, zone à traiter, droit, gauche, sous la langue, inhalée, cutanée,
      nasale, de préférence, soit, bd, pelliculé, pelliculés, enrobé, sécable, effervescents,
      orodispersible, gastro-résistant, buvable, par prise, à heure fixe, consécutifs, de suite,
      sous-cutané, intramusculaire, intraveineuse, rectale, vaginale, ophtalmique, auriculaire,
      sublinguale, transdermique, narine, lésions, visage, les deux yeux, couche fine,
      au long cours, un verre, un grand verre, un peu, avaler, sucer, boire, diluer, vous, devez,
      est, recommandée, usuelle, bien, doucement, propre, sèche, environ, poudre, contenu,
      lentement, agiter, usage, externe, faire, il faut, utiliser, masser, rincer, dilué, diluées,
      introduire, locale, ensemble`,
  },
};
