export { EditGameScreen as default } from "@/screens/EditGameScreen";
