import { useEffect, useState } from "react";
import { AppText } from "@/components/ui/AppText";
import { completeSignIn, signOut } from "@/services/authService";
import { useAuthStore } from "@/stores/authStore";
import type { SignInResult } from "@/types/account";
import { devClient } from "../devServer";
import { ControlSection } from "./ControlSection";

type Persona = { name: string; label: string };
type SentCode = { email: string; code: string };

async function signInPersona(persona: Persona): Promise<void> {
  const { data } = await devClient.post<SignInResult>(`/test-logins/${persona.name}`);
  await signOut();
  await completeSignIn(data);
}

export function AccountSection() {
  const email = useAuthStore((state) => state.account?.email);
  const [personas, setPersonas] = useState<Persona[]>([]);
  const [status, setStatus] = useState("Loading…");

  useEffect(() => {
    Promise.all([
      devClient.get<Persona[]>("/test-logins"),
      devClient.get<SentCode | null>("/sign-in-code"),
    ])
      .then(([personasResponse, { data: sent }]) => {
        setPersonas(personasResponse.data);
        setStatus(
          sent
            ? `Last sign-in code: ${sent.code} (${sent.email})`
            : "The emailed sign-in code will appear here.",
        );
      })
      .catch((error) => setStatus(String(error)));
  }, []);

  const controls = personas.map((persona) => ({
    label: persona.label,
    selected: email === `${persona.name}@example.com`,
    run: () => signInPersona(persona),
  }));
  return (
    <ControlSection
      title="Test logins"
      controls={[{ label: "Guest", selected: !email, run: signOut }, ...controls]}
    >
      <AppText selectable variant="secondaryBold" color="accent">
        {status}
      </AppText>
    </ControlSection>
  );
}
