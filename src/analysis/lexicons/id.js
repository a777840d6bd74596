export const id = {
  sentences: {
    abbreviations: `
      Bpk., Bp., Sdr., Sdri., Tn., Ny., Nn., Yth., Hj., Ir., Drs., Dra., drg., apt., Jl., Jln., Gg.,
      Kec., Kel., Kab., PT., CV., Rp., Tgl., Telp., a.n., s.d., u.p.`,
    trailingAbbreviations: `dll., dsb., dst., dkk., tsb., Tbk., S.Farm., S.Pd., sdm., sdt.`,
    numberAbbreviations: `hlm., pkl., RT., RW., Agu., Agt., Okt., Des.`,
    sentenceStarters: `
      saya, kami, kita, anda, dia, mereka, ini, itu, jika, bila, untuk, namun, harap, mohon,
      silakan, terima`,
  },
  calendar: {
    monthName: `
      Januari = 1; Februari, Pebruari, Peb = 2; Maret, Mrt = 3; April = 4; Mei = 5; Juni = 6;
      Juli = 7; Agustus, Agu, Agt, Ags, Agust = 8; September = 9; Oktober, Okt = 10;
      November, Nopember, Nop = 11; Desember, Des = 12`,
    weekday: `Senin, Selasa, Rabu, Kamis, Jumat, Sabtu, hari Minggu`,
  },
  money: {
    currency: `rupiah = IDR`,
    subunit: `sen`,
    multiplier: `ribu, rb, juta, jt`,
    unit: `barang, liter, menit, poin`,
  },
  bill: {
    amountDue: `
      harus dibayar, harus dibayarkan, perlu dibayar, total bayar, jumlah bayar, total tagihan,
      jumlah tagihan, sisa tagihan, sisa pembayaran, terutang, terhutang, harus Anda bayar,
      harus Anda bayarkan`,
    grandTotal: `total keseluruhan, jumlah total, total akhir, total pembayaran, jumlah pembayaran`,
    total: `jumlah, jml, total belanja, total harga`,
    balance: `sisa, saldo`,
    amountWord: `tagihan, nominal, sebesar`,
    billSubject: `
      periode, listrik, air, telepon, sewa, iuran, premi, layanan, pesanan, penjualan, transaksi`,
    subtotal: `subjumlah`,
    notTotal: `
      minimal, pemakaian, sebelum pajak, sebelum PPN, belum termasuk, DPP, hemat, batas kredit,
      cicilan, bunga, rata-rata, contoh`,
    rate: `per bulan, per tahun`,
    otherPeriod: `sebelumnya, lalu, berikutnya, tunggakan`,
    tax: `pajak, PPN, PPJ, PBJT, PB1`,
    including: `termasuk, setelah pajak, setelah diskon, sudah termasuk`,
    deduction: `
      dibayar, diterima, uang muka, DP, diskon, potongan, subsidi, sudah dibayar, telah dibayar`,
    rounding: `pembulatan`,
    tender: `tunai`,
    card: `kartu, kartu kredit, debet, QRIS`,
    change: `kembali, kembalian`,
    late: `setelah, sesudah, lewat, denda, terlambat, keterlambatan`,
    early: `diskon, lebih awal`,
    credit: `lebih bayar, kelebihan bayar, kelebihan pembayaran, saldo kredit, pengembalian dana`,
    creditNotice: `nota kredit, tidak ada tagihan, tidak perlu membayar, tidak perlu dibayar`,
    paidNotice: `sudah lunas, telah lunas, status lunas`,
    closedStatus: `
      lunas, sudah dibayar, telah dibayar, batal, dibatalkan, telah dibatalkan, penawaran harga`,
    noPaymentNotice: `bukan tagihan, jangan dibayar, jangan bayar`,
    bankStatement: `rekening koran, mutasi rekening, saldo awal, tabungan, slip gaji`,
    dueDate: `
      jatuh tempo, jth tempo, batas pembayaran, batas bayar, batas akhir, batas waktu, bayar sebelum`,
    paymentTerms: `syarat pembayaran, termin`,
    payVerb: `bayar, bayarlah, membayar, dibayar, dibayarkan, pembayaran, lunasi, dilunasi`,
    debitVerb: `didebet, didebit, autodebet`,
    deadline: `
      sebelum, sebelum tanggal, paling lambat, paling lambat tanggal, selambat-lambatnya, sampai,
      hingga`,
    onDate: `pada, pada tanggal`,
    otherDate: `cetak, pemutusan, pencatatan`,
    customerNumber: `IDPEL, nopel, no. pel`,
    customer: `pelanggan, langganan, konsumen, nasabah`,
    account: `akun`,
    serviceNumber: `
      no. sambungan, nomor sambungan, no. kontrak, nomor kontrak, no. peserta, nomor peserta,
      nomor polis, nomor internet`,
    numberWord: `nomor, nomer, kode`,
    bankDetail: `atas nama, virtual`,
    filler: `
      yang, Anda, tanggal, tgl, adalah, ini, bulan, baru, untuk, akan, yaitu, senilai, saat ini,
      mohon, harap, segera, silakan, terima kasih`,
    connective: `melalui, dan, dengan, dalam`,
  },
  medicine: {
    form: `
      kapsul, kaplet, pil, sirup, sirop, suspensi, tetes, salep, krim, puyer, injeksi, supositoria`,
    strengthUnit: `miligram, mikrogram`,
    doseWord: `dosis, aturan pakai, aturan minum, cara pakai, takaran`,
    expiry: `
      ED, kedaluwarsa, kadaluarsa, kadaluwarsa, daluarsa, gunakan sebelum, baik digunakan sebelum,
      BUD`,
    notExpiry: `kartu, promo`,
    packLabel: `bets, no. bets, no. batch, produksi, HET`,
    nutrition: `nilai gizi, energi total, lemak total, karbohidrat, kkal`,
    salutation: `dengan hormat, kepada yth, yth, hormat kami`,
  },
  directions: {
    purpose: `untuk`,
    number: `
      setengah = 0.5; satu = 1; dua = 2; tiga = 3; empat = 4; lima = 5; enam = 6; tujuh = 7;
      delapan = 8; sembilan = 9; sepuluh = 10; sebelas = 11; dua belas = 12; empat belas = 14;
      lima belas = 15; dua puluh = 20; tiga puluh = 30`,
    range: `dua tiga = 3; tiga empat = 4`,
    count: `sekali = 1`,
    times: `kali, x, dd`,
    timesDose: `x, dd`,
    perDay: `sehari, per hari, dalam sehari`,
    everyDay: `setiap hari, tiap hari`,
    every: `setiap, tiap`,
    minute: `menit`,
    hour: `jam`,
    hourly: `jam sekali`,
    day: `hari`,
    week: `minggu, pekan`,
    month: `bulan`,
    course: `selama seminggu = 7`,
    timeOfDay: `
      pagi, pagi hari, sarapan, makan pagi = morning; siang, siang hari, makan siang = noon;
      sore, sore hari = afternoon;
      malam, malam hari, makan malam, sebelum tidur, menjelang tidur = night`,
    meal: `makan, makanan, sarapan, makan pagi, makan siang, makan malam`,
    before: `sebelum, sblm`,
    after: `sesudah, setelah, sehabis, ssdh`,
    with: `bersama, bersamaan dengan, dengan, saat, sewaktu, pada waktu`,
    without: `tanpa`,
    emptyStomach: `perut kosong, saat perut kosong`,
    for: `selama, untuk, lama pengobatan`,
    first: `pertama`,
    then: `lalu, kemudian, selanjutnya, dilanjutkan, setelah itu, diturunkan, dinaikkan`,
    asNeeded: `perlu, diperlukan, dibutuhkan, seperlunya`,
    irregular: `
      seminggu, per minggu, mingguan, setiap hari Minggu, tiap hari Minggu, selang sehari,
      selang-seling, dosis tunggal; sebulan, per bulan = 30; setahun, per tahun = 365`,
    cycle: `siklus, jeda, ulangi, diulang`,
    maximum: `maksimal, maksimum, maks, hingga, lebih dari, melebihi, paling banyak`,
    minimum: `minimal, setidaknya`,
    condition: `bila, apabila, jika, kalau, ketika, saat`,
    qualifier: `
      kecuali, selama, besok, tambahan, pagi ini, malam ini, nanti, kemarin, tadi, contoh`,
    start: `dimulai`,
    dateBound: `sampai, mulai`,
    only: `hanya, saja`,
    negation: `jangan, tidak, bukan, hindari, dilarang`,
    stop: `hentikan, dihentikan, berhenti`,
    optional: `dapat, boleh, bisa`,
    verb: `
      minum, diminum, dimakan, gunakan, digunakan, berikan, diberikan, oleskan, dioleskan, teteskan,
      diteteskan, dikunyah`,
    aside: `
      dokter, apoteker, hubungi, simpan, buang, dibuka, setelah dibuka, mengandung, mengemudi,
      kantuk, hamil, buka, kontrol, resep`,
    and: `dan`,
    or: `atau`,
    rangeWord: `sampai, hingga, s/d`,
    preposition: `pada, di, ke`,
    doseUnit: `sendok, sendok takar, sendok teh, sendok makan, sdt, sdm, bungkus, semprot`,
    symptom: `nyeri, demam`,
    neutral: `
      obat, ini, harus, dewasa, air, putih, mata, telinga, kanan, kiri, habiskan, dihabiskan,
      sampai habis, hingga habis, kocok dahulu, sebelum dipakai, sesuai petunjuk, secara teratur,
      rutin, tipis, kulit, ditelan, utuh, segelas, Anda, secukupnya, yang, bagian, hangat,
      dianjurkan, kocok, dikocok, luar, pemakaian, sebelum diminum, sebelum digunakan, dilarutkan,
      dihisap, disemprotkan, dipakai, dikonsumsi, kocok dulu`,
  },
};
