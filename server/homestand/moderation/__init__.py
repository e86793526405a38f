"""The rules that chat and Swap share: text filters, content states, blocks and write limits."""
