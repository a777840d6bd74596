export const DEFAULT_PAPER_ID = 'bill';

/** Every name and number is invented. `drawPaper` defines the row styles. */
export const SAMPLE_PAPERS = {
  bill: {
    label: 'Electricity bill',
    accentColor: '#0b4a6f',
    rows: [
      { style: 'title', text: 'Riverside Power' },
      { style: 'subtitle', text: 'Electricity bill for February 2027' },
      { text: 'Mrs. Asha Rao\n14 Lake View Road, Pune' },
      { style: 'item', text: 'Account number', value: '4402 8817 93' },
      { style: 'item', text: 'Units used', value: '142 kWh' },
      { style: 'item', text: 'Energy charge', value: 'INR 1,065.00' },
      { style: 'item', text: 'Fixed charge', value: 'INR 175.50' },
      { style: 'highlight', text: 'Total due', value: 'INR 1,240.50' },
      { style: 'heading', text: 'Due 05/03/2027' },
      {
        text: 'You can pay online or at any of our offices. Please keep this bill for your records.',
      },
    ],
  },
  billPage2: {
    label: 'Electricity bill, page 2',
    accentColor: '#0b4a6f',
    rows: [
      { style: 'title', text: 'Riverside Power' },
      { style: 'subtitle', text: 'Page 2 of 2' },
      { style: 'heading', text: 'Ways to pay' },
      {
        text: 'Bring this bill to any of our offices. We are open from Monday to Saturday, and we accept cash and cards.',
      },
      { style: 'heading', text: 'Reading your meter' },
      {
        text: 'Our meter reader visits in the first week of each month and always carries a photo card.',
      },
      { style: 'heading', text: 'Extra help' },
      {
        text: 'Tell us if someone in your home relies on medical equipment. We will call you before any planned power cut.',
      },
    ],
  },
  medicine: {
    label: 'Medicine label',
    accentColor: '#14532d',
    height: 700,
    rows: [
      { style: 'title', text: 'Amoxicillin 500 mg' },
      { style: 'subtitle', text: 'Greenleaf Pharmacy, 8 Market Street' },
      {
        style: 'highlight',
        text: '1 tablet twice daily after food for 5 days',
      },
      {
        text: 'Store in a cool, dry place.\nKeep out of the reach of children.',
      },
      { style: 'item', text: 'Mrs. Asha Rao', value: 'Batch 48273' },
      { style: 'heading', text: 'EXP 01/2025' },
    ],
  },
  letter: {
    label: 'English letter',
    accentColor: '#3b2a6b',
    rows: [
      { style: 'title', text: 'Lakeside Eye Clinic' },
      { style: 'subtitle', text: '22 Station Road, Pune' },
      { text: 'Dear Mrs. Rao,' },
      {
        text: 'Your eye check is on Tuesday at 10:30 in the morning. Please bring your glasses and a list of your medicines. Do not drive home afterwards.',
      },
      {
        text: 'The visit takes about one hour. A friend or relative is welcome to come with you. If you cannot come, please tell us the day before.',
      },
      { text: 'Yours sincerely,\nDr. Meera Joshi' },
    ],
  },
  spanishLetter: {
    label: 'Spanish letter',
    accentColor: '#7c2d12',
    rows: [
      { style: 'title', text: 'Biblioteca del Río' },
      { style: 'subtitle', text: 'Calle del Olmo 12, Sevilla' },
      { text: 'Estimada señora García:' },
      {
        text: 'Los libros con letra grande que usted pidió ya están aquí. Puede recogerlos el próximo miércoles por la mañana.',
      },
      {
        text: 'Si no puede venir, llámenos y se los llevaremos a su casa. Este servicio es gratuito para las personas mayores.',
      },
      { text: 'Un cordial saludo,\nCarmen Muñoz' },
    ],
  },
  hindiNotice: {
    label: 'Hindi notice',
    accentColor: '#7f1d1d',
    rows: [
      { style: 'title', text: 'आवश्यक सूचना' },
      { style: 'subtitle', text: 'शांति नगर निवासी समिति' },
      { text: 'प्रिय निवासियों,' },
      {
        text: 'टंकी की सफाई के कारण रविवार को सुबह दस बजे से शाम चार बजे तक पानी नहीं आएगा। कृपया पीने का पानी पहले से भर कर रखें।',
      },
      {
        text: 'यदि आपको मदद चाहिए तो समिति के कार्यालय में बताएं। आपके सहयोग के लिए धन्यवाद।',
      },
      { text: 'सुनीता वर्मा\nसचिव' },
    ],
  },
  blank: { label: 'Blank sheet', rows: [] },
};
