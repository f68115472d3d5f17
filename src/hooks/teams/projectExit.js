/** Marks the mutations by which users end their own access: leaving or deleting a project. */
export const PROJECT_EXIT_MUTATION_KEY = ['projectExit'];
