export { AppleRedirectScreen as default } from "@/screens/AppleRedirectScreen";
