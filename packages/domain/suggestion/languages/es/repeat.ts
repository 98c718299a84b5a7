import type { RepeatWords } from "../repeatWords";

export const repeat: RepeatWords = {
  every: { 1: "cada, todos los, todas las" },
  alternate: "alternos",
  rhythm: {
    "1 day": "diariamente, a diario",
    "2 day":
      "días alternos, un día sí y otro no, un día sí y un día no, día sí día no, día por medio",
    "1 week": "semanalmente",
    "2 week": "quincenalmente, semanas alternas, una semana sí y otra no",
    "1 month": "mensualmente",
    "3 month": "trimestralmente, cada trimestre, todos los trimestres",
    "6 month": "semestralmente, cada semestre, cada medio año",
    "1 year": "anualmente",
  },
  pluralWeekday: "los lunes, los martes, los miércoles, los jueves, los viernes, sábados, domingos",
  habitual: "los",
  dayGroup: {
    12345: "día laborable, días laborables, día hábil, días hábiles, días de diario",
    6: "fin de semana, fines de semana, finde, findes",
  },
  pluralDayGroup: {
    12345: "entre semana, los días laborables, en días laborables",
    67: "los fines de semana, los findes",
  },
  timeOfDay: {
    morning: "mañana, mañanas, por las mañanas",
    noon: "mediodía, mediodías",
    afternoon: "tarde, tardes, por las tardes",
    evening: "al atardecer",
    night: "noches, por las noches",
  },
  nth: {
    1: "primer, primeros",
    2: "segundo, segundos",
    3: "tercer, tercero, terceros",
    4: "cuarto, cuartos",
    "-1": "último, últimos",
  },
  inMonth: "del mes, de mes",
  times: "vez, veces, x",
  sessions: "sesiones, clases, cuotas, tomas, dosis",
  per: "al, a la, por",
  except: "excepto, menos, salvo, pero no",
  starting: "a partir de, a partir del, desde, empezando, comenzando, del",
  until: "hasta, al",
  lasting: "durante, por, durante los próximos, durante las próximas",
  long: "seguidos, seguidas, en total",
  afterCompletion:
    "después de completar, después de completarla, tras completar, después de hacerlo",
  irregular: `varias veces, cada pocos, en verano, en invierno, en vacaciones, días lectivos,
    semanas pares, semanas impares, penúltimo, media hora`,
  remind:
    "recuérdame, recuérdamelo, recordar, recordarme, recordatorio, avísame, avisar, aviso, con aviso",
  earlier: "antes, de antelación, de anticipación",
};
