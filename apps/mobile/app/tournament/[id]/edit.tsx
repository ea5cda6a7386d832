export { EditTournamentScreen as default } from "@/screens/lazyScreens";
