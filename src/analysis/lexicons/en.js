import { INTERNATIONAL_UNITS } from './internationalUnits';

export const en = {
  sentences: {
    abbreviations: `
      Mr., Mrs., Ms., Messrs., Dr., Prof., Rev., Hon., Capt., Col., Gen., Lt., Sgt., Gov., Mt.,
      Smt., Shri., Sh., Pvt., Govt., Dept., Opp., e.g., i.e., vs., approx., incl., excl., Attn.,
      Acct., Amt., Bal., Prev., Cust., Tot., Adj., Mfg., Mfd., Exp., Lic., Inj., Syp., Rs., Qty.,
      Tel., Ph., Ref., B.No., P.O.`,
    trailingAbbreviations: `
      etc., Co., Corp., Inc., Ltd., Bros., Jr., Sr., St., Rd., Ave., Blvd., Ph.D., oz., lb., lbs.,
      hr., hrs., tsp., tbsp., tab., tabs., cap., caps.`,
    numberAbbreviations: `
      No., Nos., N°., Apt., Ste., Ext., Fig., Vol., Sec., Art., pp., Dt., max., min., Jan., Feb.,
      Mar., Apr., Jun., Jul., Aug., Sep., Sept., Oct., Nov., Dec., Mon., Tue., Wed., Thu., Fri.,
      Sat., Sun.`,
    sentenceStarters: `
      a, I, it, he, she, we, you, they, the, this, that, these, there, your, our, my, how, what,
      when, where, who, why, did, do, if, in, but, however, please, take, call, thank`,
  },
  calendar: {
    monthName: `
      January, Jan = 1; February, Feb = 2; March, Mar = 3; April, Apr = 4; May = 5; June, Jun = 6;
      July, Jul = 7; August, Aug = 8; September, Sept, Sep = 9; October, Oct = 10;
      November, Nov = 11; December, Dec = 12`,
    weekday: `
      Monday, Tuesday, Wednesday, Thursday, Friday, Saturday, Sunday, Mondays, Tuesdays, Wednesdays,
      Thursdays, Fridays, Saturdays, Sundays`,
    shortWeekday: `Mon, Tue, Tues, Wed, Thu, Thur, Thurs, Fri, Sat, Sun, MWF`,
    dateFiller: `st, nd, rd, th, of, the`,
  },
  money: {
    ...INTERNATIONAL_UNITS,
    subunit: `cent, cents, pence, paise, paisa`,
    numberLink: `and, to`,
    creditMark: `CR, in credit, credit`,
    multiplier: `thousand, million, billion, lakh, lakhs, crore, k, m, mn, bn, lac, lacs, crores`,
  },
  bill: {
    notAccount: `
      customer service, customer services, customer care, customer support, account manager`,
    partialPrefix: `sub, minimum, min, previous, past`,
    amountDue: `
      due, dues, payable, to pay, to be paid, please pay, pay this amount, you owe, by due date,
      before due date, within due date, till due date, up to due date, patient responsibility,
      your responsibility, your share, patient balance`,
    debt: `outstanding, remaining balance, balance remaining, owed, owing, residual`,
    grandTotal: `
      grand total, invoice total, total invoice, final total, final amount, new balance,
      statement balance, rounded total, total rounded`,
    total: `
      total, totals, tot, ttl, tl, bill amount, invoice amount, invoice value, net amount, net amt,
      nett, gross amount, amount billed, your bill is, net total, your bill of`,
    balance: `balance, bal`,
    amountWord: `amount, amt, charges, sum`,
    billSubject: `
      current, period, month, quarter, statement, electricity, electric, gas, energy, water,
      sewer, phone, mobile, broadband, internet, rent, premium, service, services, goods, gross,
      purchase, sale, cost, fare, year, postpaid, landline, utility, monthly, insurance, renewal,
      subscription, membership`,
    subtotal: `subtotal, sub ttl`,
    notTotal: `
      excl, excluding, exclusive, ex, qty, quantity, number of, usage, consumption, used, weight,
      hours, saving, savings, saved, limit, available, instalment, installment, enclosed,
      estimated, estimate, interest, fee, fees, tip, taxable, insured, assured, credits, debits,
      year to date, YTD, credit, not, average, typical, example, maximum, cashback, reward,
      rewards, earned, overcharged, increase, decrease`,
    rate: `per month, a month, per week, per year, a year, per annum, per unit`,
    otherPeriod: `
      previous, prev, prior, last, next, past due, overdue, arrears, brought forward, forward, b/f,
      opening, original`,
    tax: `tax, taxes, VAT, GST, CGST, SGST, IGST, HST, PST, SST, service charge`,
    including: `
      including, includes, included, inclusive, incl, inc, with, after tax, after VAT, after GST,
      after discount, after rounding, after adj, after adjustment, after subsidy, after insurance,
      GST inc, GST incl, GST included, GST inclusive, VAT inc, VAT incl, VAT included,
      VAT inclusive, tax incl, tax included, tax inclusive`,
    deduction: `
      paid, payments, received, less, deposit, advance, discount, disc, rebate, coupon, voucher,
      subsidy, insurance payment, has been paid, payment received with thanks,
      received with thanks, paid by cheque, paid by check, was paid`,
    rounding: `rounding, round off, rounded off, round, rnd, adj, adjustment`,
    tender: `cash, tendered, tender, collected, do not pay cash, do not pay in cash`,
    card: `card, credit card, debit card, Visa, Mastercard, Amex, debit`,
    change: `change, change due, changed`,
    late: `after, late, penalty, surcharge, LPSC, LPS, DPC`,
    early: `early, prompt, discount, discounted, rebate, % off`,
    credit: `
      credit balance, in credit, credit amount, total credit, refund, refund due, overpayment,
      overpaid, we owe you, due to you, owed to you, payable to you, in your favour, in your favor`,
    creditNotice: `
      credit note, credit memo, nothing to pay, no payment due, no payment is due,
      no payment required, no payment is required, you are in credit, you're in credit,
      account is in credit`,
    paidNotice: `paid in full, paid with thanks, fully paid, status paid, invoice paid`,
    closedStatus: `
      paid, has been paid, settled, cancelled, canceled, has been cancelled, has been canceled,
      void, voided, refunded, waived, written off, superseded, payment received with thanks,
      received with thanks, paid by cheque, paid by check, quotation, was paid, was cancelled`,
    noPaymentNotice: `
      not a bill, not an invoice, not a request for payment, do not pay, don't pay,
      do not send payment, no need to pay, for information only, pro forma`,
    bankStatement: `
      bank statement, withdrawals, paid out, money in, money out, savings account,
      checking account statement, current account statement, payslip, total deposits`,
    dueDate: `
      due, payable, due date, date due, due dt, pay by, please pay by, pay by date, pay before,
      last date, last date of payment, last date for payment, last day to pay, payment deadline,
      direct debit date, autopay date, draft date, past due after, delinquent after,
      required payment date`,
    paymentTerms: `
      payment terms, due in, due within, payable within, due on receipt, due upon receipt`,
    payVerb: `pay, please pay, payment, be paid, be received, reach us, settle, remit`,
    debitVerb: `
      direct debit, debited, autopay, auto debit, automatic payment, be collected, will collect,
      we'll collect, be taken, be drafted, be deducted, be withdrawn, be charged`,
    deadline: `by, before, on or before, no later than, not later than, until, if paid by`,
    onDate: `on, on or after, on or around, on or about, on or just after, scheduled for`,
    otherDate: `
      as of, as on, as at, issued, dated, disconnection date, reading, service due, inspection,
      was, service is due, delivery, not, paid, received, offer, win, prize, valid, has been paid,
      date paid, paid date, cancel, was paid`,
    customerNumber: `
      CA no, CA number, K no, BP no, customer account, consumer account, contract account,
      your account number, your account no, billing account`,
    customer: `customer, cust, consumer, client, subscriber, guarantor`,
    account: `account, acct, acc, a/c`,
    serviceNumber: `
      service number, service no, connection number, connection no, policy number, policy no,
      member number, member ID, membership number`,
    numberWord: `number, no, num, nr, nbr, #, ID, code, reference, ref`,
    bankDetail: `
      bank, IBAN, BIC, SWIFT, IFSC, sort code, routing, ABA, BSB, beneficiary, payee, account name,
      a/c name, our account, transfer, BACS, NEFT, RTGS, wire, remit to, pay to, pay into,
      payment to, payable to`,
    filler: `
      the, your, is, are, of, in, for, this, now, net, new, bill, invoice, sales, price, order,
      date, only, please, nil, none, zero, you, will, today, currently, immediately, comes to,
      amounts to, stands at, you need, you have, note that, remind you that, a reminder that,
      our records show, thank you, thanks, kindly, ready, generated, has been generated, must,
      should, quote, quoting, billing, ending, ending in, in figures`,
    connective: `within, using, via, online, which, so, net 7, net 14, net 15, net 30, net 60`,
  },
  medicine: {
    form: `
      tablet, tablets, tab, tabs, caplet, caplets, capsule, capsules, cap, caps, softgel, softgels,
      pill, pills, syrup, suspension, oral solution, elixir, linctus, drop, drops, ointment, cream,
      gel, lotion, inhaler, puff, puffs, spray, sprays, injection, suppository, suppositories,
      pessary, sachet, sachets, lozenge, lozenges, patch, patches, pessaries, vial, vials, ampoule,
      ampoules, nebule, nebules, pastille, pastilles, mouthwash, granules`,
    strengthUnit: `mg, mcg, µg, μg, ug, IU, milligram, milligrams, microgram, micrograms, mg total`,
    doseWord: `dose, doses, dosage, directions, sig, divided doses, how to use, how to take`,
    expiry: `
      EXP, expiry, expires, expiration, expiry date, expiration date, EXP date, EXP dt, use by,
      use before, best before, discard after, discard by, do not use after, beyond use date`,
    notExpiry: `refill, refills, Rx, prescription, licence, license, card, offer`,
    packLabel: `
      MFG, MFD, manufactured, manufacture, manufacturing, PKD, packed, batch, batch no, B.No, lot,
      lot no, MRP`,
    nutrition: `
      nutrition facts, nutrition information, nutritional information, nutritional value, calories,
      kcal, carbohydrate, carbohydrates, saturated fat, total fat, saturates`,
    salutation: `
      dear, yours sincerely, yours faithfully, sincerely, kind regards, to whom it may concern`,
  },
  directions: {
    of: `of`,
    purpose: `for, to, to reduce, to increase`,
    number: `
      half, half a, a half, one half, half of a = 0.5; one = 1; one and a half = 1.5; two = 2;
      three = 3; four = 4; five = 5; six = 6; seven = 7; eight = 8; nine = 9; ten = 10; eleven = 11;
      twelve = 12; fourteen = 14; fifteen = 15; twenty = 20; twenty-one = 21; twenty-four = 24;
      twenty-eight = 28; thirty = 30; quarter, a quarter, quarter of a, a quarter of a = 0.25`,
    count: `once = 1; twice = 2; thrice = 3`,
    frequency: `od, qd = 1; bd, bid = 2; tds, tid = 3; qds, qid = 4`,
    times: `time, times, x`,
    perDay: `daily, a day, per day, in a day`,
    everyDay: `every day, each day`,
    every: `every, each, q`,
    minute: `minute, minutes, min, mins`,
    hour: `hour, hours, hr, hrs, h`,
    hourly: `hourly, hrly`,
    offset: `an hour, half an hour`,
    day: `day, days, nights`,
    week: `week, weeks, wk, wks`,
    month: `month, months`,
    year: `year, years`,
    course: `for a week = 7; for a fortnight = 14`,
    timeOfDay: `
      morning, mornings, mane, qam, on waking, breakfast, in the am, every am, on rising,
      upon waking, breakfast time = morning; noon, midday, lunch, lunchtime = noon;
      afternoon = afternoon; evening, evenings, qpm, teatime, dinner, supper, evening meal,
      dinnertime, suppertime = evening; night, nightly, night-time, nocte, bedtime, before bed,
      before bedtime, before sleep, before sleeping, before going to bed, hs, qhs, at bed,
      on retiring = night`,
    at: `at`,
    clock: `am, pm, o'clock`,
    meal: `
      meal, meals, mealtimes, eating, a snack, food or milk, milk or food, meal or snack,
      food or a meal, breakfast, lunch, dinner, supper, evening meal, food`,
    before: `before, just before, prior to`,
    after: `after, just after, following`,
    with: `with, during`,
    without: `without`,
    food: `regardless of meals, regardless of food = either; at mealtimes, at meals = with`,
    emptyStomach: `empty stomach, when your stomach is empty`,
    for: `
      for, for a further, for another, duration, course, course of, for the next, for a total of,
      for a period of, for a duration of`,
    first: `first`,
    then: `
      then, thereafter, followed by, after that, afterwards, reduce, reducing, decrease, increase,
      increasing, taper`,
    asNeeded: `
      needed, required, necessary, prn, sos, on demand, occasionally, as req, when req, if need be,
      as desired, as tolerated`,
    irregular: `
      weekly, a week, per week, alternate, alternating, every other, qod, weekdays, weekends,
      single dose, stat, weekday, weekend, alt, eod, one-off, once only, one dose only;
      biweekly, fortnightly, a fortnight = 14; monthly, a month, per month = 30; quarterly = 90;
      yearly, annually, a year, per year = 365`,
    cycle: `
      cycle, repeat after, repeat in, repeat every, days off, week off, day break, tablet-free,
      of each month, of every month, and repeat, then repeat, in every`,
    maximum: `
      maximum, max, up to, more than, no more than, not more than, exceed, exceeding, at most,
      less than, fewer than, limit of, limit to, limited to, as often as, as many as, most,
      more often`,
    minimum: `at least, minimum, a minimum of`,
    condition: `
      if, when, whenever, unless, in case, in the event, at onset, at the onset, at the first sign`,
    qualifier: `
      as, except, apart, while, during, within, prior, per, today, tonight, tomorrow, extra,
      additional, another, again, plus, skip, omit, previous, previously, old, was, instead, now,
      up, limit, daytime, awake, waking hours, this morning, this afternoon, this evening,
      next morning, initially, loading, divided, split, yesterday, last night, example, wrong,
      should I, do I, is it`,
    start: `start, begin, beginning, commence, restart, resume`,
    dateBound: `until, till, from, starting`,
    only: `only`,
    negation: `not, don't, never, avoid, no food`,
    stop: `
      stop, stopped, discontinue, discontinued, cancelled, canceled, withhold, on hold, no longer,
      do not start, took`,
    optional: `may, can`,
    verb: `
      take, taken, taking, give, given, use, apply, applied, inhale, instil, instill, insert,
      inject, chew, dissolve, put, gargle, administer, administered, inhaled, instilled, inserted,
      injected, dissolved, swish`,
    aside: `
      doctor, physician, pharmacist, consult, advice, told, call, seek, store, keep, refrigerate,
      fridge, discard, opening, after opening, once opened, valid, supply, refill, refills,
      contains, drive, driving, alcohol, drowsiness, dizziness, sleepy, overdose, pregnant,
      allergic, dispensed, open, tel, review, prescriber, leaflet, additional information,
      after reconstitution, after mixing, follow up, visit, appointment, start date, sold,
      Rx only, prescription only, protect, quantity, qty, for sale`,
    and: `and, &`,
    or: `or`,
    rangeWord: `to`,
    article: `a, an, the, your, each, every, main, next`,
    preposition: `on, at, in, into, of, to, by, via, onto, using`,
    divided: `in, divided into, divided in, split into`,
    doseUnit: `
      spoon, spoons, spoonful, spoonfuls, spoonsful, teaspoon, teaspoons, teaspoonful, tsp,
      tablespoon, application, inhalation, inhalations, teaspoonfuls, tablespoons, tablespoonful,
      tbsp, applications, applicatorful, scoop, scoops, packet, packets, pump, pumps, actuation,
      actuations, capful, drop OD, drops OD`,
    occasion: `applications, instillations`,
    drops: `drops`,
    measureUnit: `
      ml, mls, g, unit, units, gram, grams, millilitre, millilitres, milliliter, milliliters`,
    symptom: `
      pain, fever, infection, blood pressure, cholesterol, diabetes, constipation, nausea, cough,
      allergy, sleep, temperature, pulse`,
    neutral: `
      this, is, it, be, should, must, same, same time, medicine, medication, adults, mouth, oral,
      orally, po, water, milk, glass, full, plenty, swallowed, whole, eye, eyes, ear, ears,
      nostril, each eye, each ear, each nostril, both, left, right, affected, area, areas, skin,
      thinly, high, as directed, as prescribed, as advised, until finished, until gone,
      until all taken, until the course is finished, complete the course, finish the course,
      then stop, and stop, shake well, before use, after use, after each use, do not crush,
      do not chew, do not crush or chew, do not chew or crush, do not exceed the stated dose,
      not to be taken by mouth, prescription required, topically, topical, transdermal, rectally,
      vaginally, subcutaneously, subcutaneous, sublingual, sublingually, nasal, nasally, route,
      under the tongue, spacer, sparingly, liberally, gently, thin layer, scalp, face, regularly,
      heart, please, adult, for a month, do, evenly throughout the day, for a year, as instructed,
      unless otherwise directed, long term, indefinitely, ongoing, continuously, slowly,
      preferably, chewable, dispersible, soluble, effervescent, coated, film-coated, IV, IM, SC,
      subcut, intravenously, intramuscularly, nostrils, nose, eyelid, hands, feet, legs, knee,
      chest, abdomen, thigh, upper arm, rash, wound, juice, little, small, amount, pea-sized,
      finish all, swallow, place, rub, rinse, drink, mix, mixed, chewed, sucked, suck, massage,
      under the skin, be used, you, recommended, usual, acid, hydrochloride, sodium, potassium,
      calcium, sulfate, sulphate, well, warm, cold, carefully, directly, about, approximately,
      liquid, powder, solution, contents, thin, film, layer, external, externally, ophthalmic,
      otic, rectal, vaginal, generously, all over, body, lower, upper, spit, spit out, stirred,
      diluted, crushed, heaped, level, lightly, evenly, locally, deeply, suggested use,
      recommended use, as a dietary supplement, as a food supplement, instructions, frequency,
      clean skin, dry skin, clean dry skin, together, thoroughly, regular`,
  },
};
