export { AnnounceTournamentScreen as default } from "@/screens/AnnounceTournamentScreen";
