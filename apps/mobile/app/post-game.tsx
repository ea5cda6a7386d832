export { PostGameScreen as default } from "@/screens/lazyScreens";
