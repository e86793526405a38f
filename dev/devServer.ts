import Constants from "expo-constants";
import { Platform } from "react-native";
import { createHttpClient } from "@/services/httpClient";

const bundlerHost = Platform.OS === "web" ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${bundlerHost}`);

/** The API and the simulated league site listen on the two ports after the bundler's. */
export const API_URL = `http://${hostname}:${Number(port) + 1}`;
const LEAGUE_SITE_URL = `http://${hostname}:${Number(port) + 2}`;

/** Calls the routes that only the server's dev entry has. */
export const devClient = createHttpClient();
devClient.defaults.baseURL = `${API_URL}/dev`;

export const leagueControlsClient = createHttpClient();
leagueControlsClient.defaults.baseURL = `${LEAGUE_SITE_URL}/controls`;
