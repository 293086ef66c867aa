import type { LlamaContext } from 'llama.rn';
import { deviceChat } from '../../core/translate/prompt';

/**
 * Puts the model in the state of having read the translation prompt. Reading takes far longer than
 * answering, so the state is kept in a file. It holds nothing that a user typed.
 */
export async function recallPrompt(context: LlamaContext, uri: string): Promise<void> {
  const messages = deviceChat('?');
  const kept = await context.loadSession(uri).catch(() => null);
  if (messages.every(({ content }) => kept?.prompt.includes(content))) return;

  // A load that fails half way leaves llama.rn believing that it has read those tokens.
  await context.clearCache();
  const { interrupted } = await context.completion({
    messages,
    // A written token would be saved without its state, and llama.rn can't resume from that.
    n_predict: 0,
    enable_thinking: false,
  });
  if (interrupted) throw new Error('The model didn’t finish reading its prompt.');
  // On a full disk the prompt is only read again next time.
  await context.saveSession(uri).catch(() => {});
}
