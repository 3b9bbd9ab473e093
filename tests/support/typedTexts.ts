/** What people type, in the right field or the wrong one. */
export const TYPED = {
  times: ["0:00", "7:05", "07.05", "45:00", "46:10", "67:30", "1:07:05", "599:59", "12,30", "1:75"],
  numbers: ["1", "2", "7", "10", "23", "45", "99", "100", "0", "-1", "7.5", "7/10", "١٢", "1e3"],
  codes: ["ABC", "fra", "É1", "CRO"],
  sheets: [
    "1 Lloris (GK)\n2 Pavard\n10 Mbappé (c)\nSubs: 12 Tolisso, 30 Nuevo",
    "No\tName\tPos\n7\tSaka\tFW\n7\tRice\tMF\n41\t\tDF",
    '9,"Giroud, Olivier",ST\r\n99,Łukasz,GK',
    Array.from({ length: 30 }, (_, at) => `${at + 1}. Shirt ${"abcdef"[at % 6]}`).join("\n"),
  ],
  words: [
    ...["Pressing", "goal", "Shot", "France", "Full", "  two  spaces ", "Modric\u0301", "O'Neil"],
    ...["", " ", "\n", "⚽👨‍👩‍👧‍👦", "محمد صلاح", "孫興慜", "\u200b", "(none)", "a:b", "__proto__"],
    ...['<b>"&\\', "$t(x) %s $&", "W".repeat(40), "long ".repeat(250)],
  ],
};

/** The texts that suit a field, by its testID. */
export function textsFor(field: string) {
  if (/^sheet/.test(field)) return TYPED.sheets;
  if (/time|clock|kickoff|frame/.test(field)) return TYPED.times;
  if (/number|length|rating/.test(field)) return TYPED.numbers;
  return /code/.test(field) ? TYPED.codes : TYPED.words;
}
