// A phone has one bundle, so only the web twin loads the viewer on demand.
export { PosterViewer as LazyPosterViewer } from "./PosterViewer";
