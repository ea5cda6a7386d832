export { EditGameScreen as default } from "@/screens/lazyScreens";
