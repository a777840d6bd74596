export const de = {
  sentences: {
    hasOrdinalPeriod: true,
    abbreviations: `
      Hr., Hrn., Fr., med., dent., Dipl., Ing., Dipl.-Ing., Fa., St., Nr., Kd.-Nr., Ch.-B., Abs.,
      Abt., bzw., bzgl., ca., ggf., evtl., inkl., exkl., zzgl., abzgl., gem., lt., vgl., sog., geb.,
      mind., tägl., mtl., verw., z.B., d.h., u.a., z.T., i.A., z.Hd.`,
    trailingAbbreviations: `
      usw., Str., MwSt., USt., Mio., Mrd., Std., Min., Stk., Tbl., Tabl., Kps., Tr., Jh.`,
    numberAbbreviations: `Kap., Bd., Mrz., Okt., Dez., Mo., Di., Mi., Do., Sa., So.`,
    sentenceStarters: `
      der, die, das, ein, eine, ich, er, sie, es, wir, ihr, ihre, dies, diese, wenn, bei, dann,
      danach, aber, wie, was, bitte, nehmen, vielen`,
  },
  calendar: {
    monthName: `
      Januar, Jänner, Jan = 1; Februar, Feber, Feb = 2; März, Maerz, Mär, Mrz = 3; April, Apr = 4;
      Mai = 5; Juni = 6; Juli = 7; August, Aug = 8; September, Sep = 9; Oktober, Okt = 10;
      November, Nov = 11; Dezember, Dez = 12`,
    weekday: `
      Montag, Dienstag, Mittwoch, Donnerstag, Freitag, Samstag, Sonnabend, Sonntag, montags,
      dienstags, mittwochs, donnerstags, freitags, samstags, sonntags`,
    shortWeekday: `Mo, Di, Mi, Do, Fr, Sa, So`,
    dateFiller: `ten, ter`,
  },
  money: {
    currency: `
      Franken, SFr, Schweizer Franken = CHF; Pfund = pound; Pfund Sterling, britische Pfund = GBP`,
    subunit: `Rappen`,
    numberLink: `und`,
    creditMark: `Guthaben, Haben`,
    multiplier: `Tsd, Mio, Millionen, Mrd, Milliarden`,
    unit: `Stück, Stk, Artikel, Liter, Minuten, Punkte, Uhr`,
  },
  bill: {
    amountDue: `
      zu zahlen, zu bezahlen, zu zahlender, zu zahlende, zu überweisen, zu überweisender,
      Zahlbetrag, Zahlungsbetrag, Überweisungsbetrag, offener Betrag, offene Forderung,
      fälliger Betrag, fälliger Gesamtbetrag, ausstehender Betrag, Restbetrag, Restforderung,
      Nachzahlung, Nachzahlungsbetrag, Nachforderung, Gesamtforderung`,
    grandTotal: `
      Rechnungsbetrag, Rechnungssumme, Rechnungsendbetrag, Rechnungstotal, Gesamtbetrag,
      Gesamtsumme, Endbetrag, Endsumme, Bruttobetrag, Bruttosumme, Gesamtbrutto`,
    total: `Summe, gesamt, insgesamt, Gesamtpreis, Gesamtkosten`,
    balance: `Saldo, Rest, offen`,
    amountWord: `Betrag, brutto`,
    billSubject: `
      aktuell, aktuelle, aktueller, Monat, Zeitraum, Strom, Wasser, Telefon, Mobilfunk, Miete,
      Beitrag, Bestellung, Versicherung, Forderung, Forderungen`,
    subtotal: `Zwischensumme`,
    notTotal: `
      Übertrag, netto, Nettobetrag, ohne, exkl, zzgl, Mindestbetrag, Verbrauch, Menge, Anzahl,
      Zuschläge, Positionen, Abschlag, Rate, monatlicher, Zinsen, Trinkgeld, Durchschnitt,
      Beispiel`,
    rate: `monatlich, pro Monat, im Monat, pro Jahr`,
    otherPeriod: `
      Vorjahr, Vormonat, alter, letzte, letzten, letzter, bisheriger, nächste, nächsten, nächster,
      Rückstand`,
    tax: `MwSt, USt, Mehrwertsteuer, Umsatzsteuer, Steuer, Steuern, Steuerbetrag`,
    including: `inkl, inklusive, einschließlich, einschl, mit`,
    deduction: `
      bezahlt, gezahlt, bereits, abzüglich, abzgl, Zahlungen, Anzahlung, Anzahlungen, Abschläge,
      Vorauszahlungen, Rabatt, Nachlass, Gutschein`,
    rounding: `Rundung, Rundungsdifferenz`,
    tender: `bar, gegeben, Bargeld`,
    card: `Karte, Kartenzahlung, EC-Karte, Girocard, Kreditkarte`,
    change: `Rückgeld, zurück, Wechselgeld`,
    late: `nach dem, nach Fälligkeit, nach Ablauf, Verzug, verspäteter, Säumniszuschlag`,
    early: `Skonto, mit Skonto`,
    credit: `
      Guthaben, Restguthaben, Gutschrift, Gutschriftsbetrag, Erstattung, Erstattungsbetrag,
      zu Ihren Gunsten`,
    creditNotice: `Gutschrift Nr, Gutschriftsnummer, Stornorechnung, nichts zu zahlen`,
    paidNotice: `dankend erhalten, bezahlte Rechnung, vollständig bezahlt, bereits beglichen`,
    closedStatus: `
      bezahlt, beglichen, storniert, Storno, ungültig, wurde bezahlt, wurde storniert,
      Kostenvoranschlag`,
    noPaymentNotice: `
      keine Rechnung, keine Zahlungsaufforderung, nicht überweisen, nicht bezahlen, nicht zahlen`,
    bankStatement: `Kontoauszug, Kontostand, Gehaltsabrechnung`,
    dueDate: `
      fällig, faellig, Fälligkeit, Faelligkeit, Fälligkeitsdatum, Fälligkeitstag, Zahlungsziel,
      Zahlungstermin, Zahlungsfrist, zahlbar, Abbuchungsdatum, Abbuchungstermin`,
    paymentTerms: `Zahlungsbedingung, Zahlungsbedingungen`,
    payVerb: `
      überweisen, zahlen, bezahlen, begleichen, Zahlung, Überweisung, ohne Abzug, ohne Abschlag,
      ohne Skonto, Tagen netto, Tage netto, rein netto`,
    debitVerb: `abgebucht, buchen, Abbuchung, eingezogen, ziehen, Einzug, Lastschrift`,
    deadline: `bis, bis zum, spätestens, spätestens am, spätestens zum`,
    onDate: `am, zum, ab dem`,
    otherDate: `Lieferung, Ablesung, Abschlag, nicht, berücksichtigt, Angebot, gültig`,
    customerNumber: `
      Kundennummer, Kunden-Nr, Kd-Nr, Kundenkonto, Kunden-ID, Vertragskonto, Vertragskontonummer,
      Debitorennummer`,
    customer: `Kunde`,
    serviceNumber: `
      Mitgliedsnummer, Beitragsnummer, Versicherungsnummer, Buchungskonto, Kassenzeichen,
      Mieternummer, Versicherungsschein-Nr`,
    numberWord: `Nummer`,
    bankDetail: `Bankverbindung, BLZ, Sparkasse`,
    filler: `
      der, die, das, den, dem, Ihr, Ihre, ist, beträgt, von, in Höhe von, noch, Datum, Rechnung,
      beläuft sich auf, wird, bitte, Sie, wir, für, Ihrer, Ihren, dieser, diesen, jetzt, sofort,
      vielen Dank, es ergibt sich ein, es ergibt sich eine, verbleibender`,
    connective: `innerhalb, binnen, per, auf`,
  },
  medicine: {
    form: `
      Tablette, Tabletten, Tabl, Tbl, Filmtablette, Filmtabletten, Retardtablette, Retardtabletten,
      Brausetablette, Brausetabletten, Kautabletten, Kapsel, Kapseln, Kps, Hartkapsel, Hartkapseln,
      Weichkapseln, Dragee, Dragees, Saft, Sirup, Tropfen, Augentropfen, Salbe, Creme, Zäpfchen,
      Pflaster, Injektionslösung, Dosieraerosol, Kautablette, Lutschtablette, Lutschtabletten,
      Schmelztablette, Retardkapsel, Retardkapseln, Weichkapsel, Ampulle, Ampullen, Fertigspritze`,
    strengthUnit: `I.E., Milligramm, Mikrogramm`,
    doseWord: `Dosis, Dosierung, Tagesdosis, Einnahme, Gebrauchsanweisung, Dosen, Einzeldosen`,
    expiry: `
      verwendbar bis, verw. bis, haltbar bis, Verfall, Verfalldatum, Verfallsdatum, Ablaufdatum,
      MHD, verwendbar bis Ende, haltbar bis Ende`,
    notExpiry: `Rezept, Karte`,
    packLabel: `Ch.-B., Charge, hergestellt, Herstelldatum, Herstellungsdatum, PZN`,
    nutrition: `Nährwerte, Nährwertangaben, Brennwert, Kohlenhydrate, Fettsäuren`,
    salutation: `sehr geehrte, sehr geehrter, liebe, lieber, guten Tag, mit freundlichen Grüßen`,
  },
  directions: {
    purpose: `gegen, für`,
    count: `einmal = 1; zweimal = 2; dreimal = 3; viermal = 4; fünfmal = 5`,
    number: `
      halbe, eine halbe = 0.5; ein, eine, einen = 1; zwei = 2; drei = 3; vier = 4; fünf = 5;
      sechs = 6; sieben = 7; acht = 8; neun = 9; zehn = 10; elf = 11; zwölf = 12; vierzehn = 14;
      fünfzehn = 15; zwanzig = 20; dreißig = 30; viertel, eine viertel = 0.25;
      anderthalb, eineinhalb = 1.5`,
    times: `mal`,
    perDay: `täglich, taeglich, tägl, tgl, am Tag, pro Tag`,
    everyDay: `jeden Tag, täglich je`,
    every: `alle, jeden, jede`,
    minute: `Minuten`,
    hour: `Stunde, Stunden, Std`,
    hourly: `stündlich`,
    day: `Tag, Tage, Tagen, Nächte`,
    week: `Woche, Wochen`,
    month: `Monat, Monate, Monaten`,
    year: `Jahr, Jahre`,
    timeOfDay: `
      morgens, früh, Frühstück, am Morgen, jeden Morgen, nach dem Aufstehen = morning;
      mittags, Mittag, Mittagessen = noon; nachmittags = afternoon;
      abends, Abend, Abendessen = evening; nachts, Nacht, vor dem Schlafengehen, vor dem Schlafen,
      vor dem Zubettgehen = night`,
    at: `um`,
    clock: `Uhr`,
    meal: `
      Essen, Mahlzeit, Mahlzeiten, Hauptmahlzeiten, Nahrung, Frühstück, Mittagessen, Abendessen`,
    before: `vor`,
    after: `nach`,
    with: `mit, zu, zum, zur, bei, beim, während`,
    without: `ohne, unabhängig von`,
    emptyStomach: `nüchtern, nüchternen Magen, leeren Magen`,
    for: `für, über, Dauer, Behandlungsdauer, Einnahmedauer`,
    forSuffix: `lang`,
    first: `ersten, erste, zunächst, anfangs`,
    then: `dann, danach, anschließend, reduzieren, steigern, erhöhen, ausschleichen`,
    asNeeded: `Bedarf, b. Bed., Bedarfsfall, bedarfsweise, nötig, erforderlich`,
    irregular: `
      wöchentlich, woechentlich, wöchentl, pro Woche, in der Woche, die Woche, jeden zweiten,
      zweitägig, im Wechsel, einmalig, Einmaldosis, werktags, wochentags, Wochenende, jeden dritten,
      abwechselnd; zweiwöchentlich, vierzehntägig = 14; monatlich, pro Monat, im Monat = 30;
      vierteljährlich = 90; jährlich, pro Jahr, im Jahr = 365`,
    cycle: `Zyklus, Pause, Einnahmepause, wiederholen`,
    maximum: `
      maximal, maximale, höchstens, bis zu, mehr als, Höchstdosis, Tageshöchstdosis, überschreiten,
      öfter, häufiger`,
    minimum: `mindestens, mind, frühestens`,
    condition: `bei, wenn, falls, sofern, sobald, im Falle`,
    conditionEnding: `tagen`,
    qualifier: `
      außer, während, innerhalb, Abstand, heute, zusätzlich, ggf, verteilt, bisher, bisherige,
      morgen, tagsüber, weniger, gestern, Beispiel`,
    start: `beginnen, Beginn, anfangen, starten`,
    dateBound: `bis, bis zum, ab, ab dem, vom`,
    only: `nur, ausschließlich, erst`,
    negation: `nicht, nie, niemals, kein, keine, keinesfalls, vermeiden`,
    stop: `absetzen, abgesetzt, beenden, pausieren, pausiert`,
    optional: `kann, können`,
    verb: `
      einnehmen, einzunehmen, eingenommen, nehmen, geben, anwenden, auftragen, inhalieren,
      einträufeln, spritzen, lutschen, auflösen, einreiben, einführen, injizieren`,
    aside: `
      Arzt, Ärztin, Apotheker, aufsuchen, lagern, aufbewahren, haltbar, Anbruch, nach Anbruch,
      nach dem Öffnen, enthält, Alkohol, Schwangerschaft, geöffnet, Abgabe, Packung,
      nach Zubereitung, Kontrolle, Termin, Wiedervorstellung, schützen, geschützt`,
    and: `und, u., sowie`,
    or: `oder, bzw, od.`,
    rangeWord: `bis`,
    article: `der, dem, den, die, einer, einem, jeder`,
    preposition: `am, an, in, im, ins, auf, gegen`,
    divided: `in, verteilt auf, aufgeteilt in, aufgeteilt auf`,
    doseUnit: `
      Stück, Stueck, Hub, Hübe, Sprühstoß, Sprühstöße, Messlöffel, Teelöffel, Esslöffel, Beutel,
      Stk, Messbecher, Sprühstösse`,
    occasion: `Anwendungen`,
    drops: `Tropfen`,
    measureUnit: `Einheiten`,
    symptom: `Schmerzen, Fieber`,
    neutral: `
      je, jeweils, Sie, bitte, Hinweis, Erwachsene, Wasser, Glas, Flüssigkeit, ausreichend,
      reichlich, etwas, unzerkaut, schlucken, dünn, Auge, Augen, jedes, beide, vor Gebrauch,
      vor Licht, nach Anweisung, nicht zerkauen, nicht teilen, dann absetzen, viel, ganz, Haut,
      betroffene, Stelle, Stellen, linke, rechte, Ohr, Nasenloch, regelmäßig, zur gleichen Zeit,
      vorzugsweise, subkutan, unter die Haut, unter die Zunge, dauerhaft, Dauertherapie, Schluck,
      ein Glas, Hautstellen, betroffenen, kauen, trinken, ist, beträgt, empfohlene, übliche, gut,
      sanft, etwa, Lösung, Pulver, Inhalt, langsam, schütteln, äußerlich, äußerlichen, Anwendung,
      soll, sollen, sollte, wird, werden, verzehren, spülen, gurgeln, sprühen, einmassieren,
      aufgelöst, verdünnt, zusammen`,
  },
};
