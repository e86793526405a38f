export { account } from "./account";
export { common } from "./common";
export { errors } from "./errors";
export { games } from "./games";
export { plays } from "./plays";
export { signIn } from "./signIn";
