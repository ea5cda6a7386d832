export { AnnounceTournamentScreen as default } from "@/screens/lazyScreens";
