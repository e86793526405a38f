export { account } from "./account";
export { common } from "./common";
export { errors } from "./errors";
export { signIn } from "./signIn";
