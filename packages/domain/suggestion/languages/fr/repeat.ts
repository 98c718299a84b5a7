import type { RepeatWords } from "../repeatWords";

export const repeat: RepeatWords = {
  every: { 1: "chaque, tous les, toutes les, tout les" },
  alternate: "sur deux, sur 2",
  rhythm: {
    "1 day": "quotidiennement",
    "2 day": "un jour sur deux, 1 jour sur 2",
    "1 week": "hebdomadairement",
    "2 week": "une semaine sur deux, 1 semaine sur 2, tous les quinze jours, tous les 15 jours",
    "1 month": "mensuellement",
    "2 month": "un mois sur deux",
    "3 month": "chaque trimestre, tous les trimestres, trimestriellement",
    "6 month": "chaque semestre, tous les semestres",
    "1 year": "annuellement",
  },
  pluralWeekday: "lundis, mardis, mercredis, jeudis, vendredis, samedis, dimanches",
  habitual: "le, les",
  dayGroup: {
    12345:
      "jour ouvré, jours ouvrés, jour ouvrable, jours ouvrables, jour de semaine, jours de semaine",
    6: "week-end, weekend, week-ends, weekends",
  },
  pluralDayGroup: {
    12345: "en semaine, les jours ouvrés, les jours de semaine",
    67: "les week-ends",
  },
  timeOfDay: {
    morning: "matins, le matin",
    noon: "midi, midis, le midi",
    afternoon: "après-midis, l'après-midi",
    evening: "soirs, le soir",
    night: "nuit, nuits",
  },
  nth: {
    1: "premiers, première",
    2: "deuxième, deuxièmes, second, seconds",
    3: "troisième, troisièmes",
    4: "quatrième, quatrièmes",
    "-1": "dernier, derniers",
  },
  inMonth: "du mois, de mois",
  times: "fois, x",
  sessions: "séances, cours, mensualités, prises",
  per: "par",
  except: "sauf, excepté, hormis, à part, mais pas, hors",
  starting: "à partir de, à partir du, à partir d', à compter du, à compter de, dès, du",
  until: "jusqu'au, jusqu'à, jusqu'en, jusque, au",
  lasting: "pendant, durant, pour, sur",
  long: "de suite, au total, en tout",
  afterCompletion: "après achèvement, après réalisation, une fois fait, une fois terminé",
  irregular: `plusieurs fois, en été, en hiver, période scolaire, pendant les vacances,
    semaines paires, semaines impaires, avant-dernier, demi-heures`,
  remind:
    "rappelle-moi, rappelez-moi, me rappeler, me le rappeler, rappel, avec rappel, préviens-moi",
  earlier: "avant, à l'avance, plus tôt, auparavant",
};
