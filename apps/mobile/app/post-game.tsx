export { PostGameScreen as default } from "@/screens/PostGameScreen";
