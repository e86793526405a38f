/** A labelled callback that a component renders as its button. */
export type Action = { label: string; onPress: () => void };
