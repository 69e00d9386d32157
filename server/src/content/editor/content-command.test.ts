import {describe, expect, it} from 'vitest';
import {writeFixtureSeed} from '../../../test/fixture-seed.ts';
import {runContentCommand} from './content-command.ts';

describe('runContentCommand', () => {
  it('prints its usage for --help', () => {
    expect(runContentCommand(['--help'], '/')).toContain(
      'Usage: npm run content',
    );
  });

  it('summarises a valid seed directory', () => {
    expect(runContentCommand(['.'], writeFixtureSeed().directory)).toBe(
      'The seed is valid: 8 pills, 24 sets, 144 illustrations, 216 capsules, 108 Rainbow days.',
    );
  });

  it('rejects a directory that does not exist', () => {
    expect(() => runContentCommand(['missing-seed'], '/')).toThrow(
      'Seed directory /missing-seed does not exist',
    );
  });

  it('names both entries of a repeated sentence', () => {
    const seed = writeFixtureSeed();
    seed.editFile('templates/capsules/bold.yaml', source =>
      source.replace('Task bold-02.', 'Wave. Task steady-01.'),
    );

    expect(() => runContentCommand([seed.directory], '/')).toThrow(
      'templates/capsules/bold.yaml: entries[bold-02].task: "Task steady-01." is already used in templates/capsules/steady.yaml: entries[steady-01].task',
    );
  });

  it('rejects a card title of another pill', () => {
    const seed = writeFixtureSeed();
    seed.editFile('templates/cards/mind.yaml', source =>
      source.replace('mind bold tender', 'Love Steady Bold'),
    );

    expect(() => runContentCommand([seed.directory], '/')).toThrow(
      'templates/cards/mind.yaml: bold.titles.tender: "Love Steady Bold" is already used in templates/cards/love.yaml',
    );
  });
});
