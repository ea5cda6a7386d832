export { AdChoicesScreen as default } from "@/screens/AdChoicesScreen";
