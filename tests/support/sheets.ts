/** As a message: a title, headings, and the positions. */
export const FRANCE = `France v Croatia, 15 July

Starting XI (4-2-3-1)
1. Hugo Lloris (GK) (c)
2. Benjamin Pavard (RB)
4. Raphaël Varane (CB)
5. Samuel Umtiti (CB)
21. Lucas Hernandez (LB)
6. Paul Pogba (DM)
13. N'Golo Kanté (DM)
10. Kylian Mbappé (RW)
7. Antoine Griezmann (AM)
14. Blaise Matuidi (LW)
9. Olivier Giroud (ST)
Substitutes
16. Steve Mandanda (GK)
12. Corentin Tolisso
15. Steven Nzonzi
18. Nabil Fekir`;

/** As a report: a formation and no positions, each line from right to left. */
export const CROATIA =
  "Croatia (4-1-4-1): 23 Subašić; 2 Vrsaljko, 6 Lovren, 21 Vida, 3 Strinić; 11 Brozović; " +
  "18 Rebić, 10 Modrić, 7 Rakitić, 4 Perišić; 17 Mandžukić. Subs: 12 Kalinić, 9 Kramarić, " +
  "20 Pjaca. Coach: Dalić";

/** The sample's France of a week later, as a bare list: Fekir plays for Giroud. */
export const NEXT_WEEK = [
  ...["1 Lloris", "2 Pavard", "4 Varane", "5 Umtiti", "6 Pogba", "7 Griezmann", "10 Mbappé"],
  ...["13 Kanté", "14 Matuidi", "18 Fekir", "21 Hernandez"],
].join("\n");
