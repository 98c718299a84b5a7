import type { ContactWords } from "../contactWords";

export const contact: ContactWords = {
  calling: "tlf, tfno, llam, atencion",
  otherNumber: "dni, nif, cif, cuenta, codi, iva$",
  otherPurpose: "averia, fuga, proteccion de datos",
  notToVisit: "apartado, domicilio social, suministro",
  street: "calle, avenida, avda, plaza, paseo, camino",
};
