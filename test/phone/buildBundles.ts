export { buildPhoneBundles as setup } from "../../scripts/native/phoneBundles";
