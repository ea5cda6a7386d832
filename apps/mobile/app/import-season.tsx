export { ImportSeasonScreen as default } from "@/screens/ImportSeasonScreen";
