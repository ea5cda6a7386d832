export { ImportSeasonScreen as default } from "@/screens/lazyScreens";
