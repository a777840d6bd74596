/** The signs, codes and English names of currencies and units, which apply in every language. */
export const INTERNATIONAL_UNITS = {
  currency: `
    $ = dollarSign; dollar, dollars = dollar; peso, pesos = peso; ¥ = yenSign;
    Rs, rupee, rupees = rupee; €, EUR, euro, euros = EUR; £, GBP, pound sterling, pounds sterling,
    British pound, British pounds = GBP; ₹, INR, Indian rupees = INR; USD, US$, US dollars,
    US dollar, United States dollar, United States dollars, American dollars = USD; CAD, C$, CA$,
    Canadian dollar, Canadian dollars, CDN$, CAN$ = CAD;
    AUD, A$, AU$, Australian dollar, Australian dollars = AUD;
    NZD, NZ$, New Zealand dollars = NZD; SGD, S$, Singapore dollars = SGD;
    HKD, HK$, Hong Kong dollars = HKD; MXN, MX$, Mexican peso, Mexican pesos, Mex$ = MXN;
    BRL, R$ = BRL; IDR, Rp = IDR; MYR, RM = MYR; CHF = CHF; ARS = ARS; COP = COP; CLP = CLP;
    JPY = JPY; CNY = CNY; ZAR = ZAR; NGN = NGN; KES, KSh = KES; PHP = PHP; PKR = PKR; NPR = NPR;
    LKR = LKR; BDT = BDT; AED = AED; SEK = SEK; NOK = NOK; DKK = DKK; PLN = PLN; CZK = CZK;
    pound, pounds = pound`,
  threeDecimalCurrency: `
    KWD, KD, BHD, BD, OMR, RO, JOD, JD, TND, IQD, LYD, dinar, dinars, Omani rial, Omani rials,
    baisa, millimes`,
  unit: `
    %, kWh, kW, kVA, therms, CCF, units, gallons, litres, liters, kg, GB, MB, minutes, mins, item,
    items, pcs, points, miles, am, pm`,
};
