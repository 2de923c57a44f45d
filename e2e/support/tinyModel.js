// A llama GGUF of about 470 KB that the real engine loads. Whatever it reads, it prefers the same
// tokens, so under a JSON schema it writes NOTE into every string.
const NOTE = 'A steady stretch. There were 987 good days.';

// It knows these words and spells out all others, so a full prompt of other text overflows it.
const KNOWN_TEXT = 'A long walk by the river. ';

const WIDTH = 64;
const HIDDEN = 128;
const BLOCKS = 2;
const ALIGNMENT = 32;
const TEMPLATE =
	"{% for m in messages %}{{ m.role + ': ' + m.content + '\n' }}{% endfor %}" +
	'{% if add_generation_prompt %}assistant: {% endif %}';

const [NORMAL, UNKNOWN, CONTROL, BYTE] = [1, 2, 3, 6];

function byteToken(byte) {
	const character = String.fromCharCode(byte);
	const liking = '{}":,'.includes(character) ? 10 : /\s/.test(character) ? -10 : 0;
	return [`<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`, BYTE, liking];
}

// The tokenizer reaches a word by way of each of its beginnings.
const wordTokens = (word) =>
	[...word].map((_, index) => [`▁${word.slice(0, index + 1)}`, NORMAL, -10]);

// Each is its text, its kind and how much the model likes it.
const TOKENS = [
	['<unk>', UNKNOWN, -10],
	['<s>', CONTROL, -10],
	['</s>', CONTROL, 20],
	...Array.from({ length: 256 }, (_, byte) => byteToken(byte)),
	['▁', NORMAL, -10],
	...KNOWN_TEXT.split(' ').flatMap(wordTokens),
	[`${NOTE.replaceAll(' ', '▁')}"`, NORMAL, 30],
];

const bytesOf = (numbers) => Buffer.from(numbers.buffer);
const u32 = (number) => bytesOf(Uint32Array.of(number));
const u64 = (number) => bytesOf(BigUint64Array.of(BigInt(number)));
const f32 = (number) => bytesOf(Float32Array.of(number));
const text = (string) => Buffer.concat([u64(Buffer.byteLength(string)), Buffer.from(string)]);

const UINT = { code: 4, write: u32 };
const INT = { code: 5, write: u32 };
const FLOAT = { code: 6, write: f32 };
const STRING = { code: 8, write: text };
const listOf = ({ code, write }) => ({
	code: 9,
	write: (items) => Buffer.concat([u32(code), u64(items.length), ...items.map(write)]),
});

const METADATA = [
	['general.architecture', STRING, 'llama'],
	['llama.context_length', UINT, 8192],
	['llama.embedding_length', UINT, WIDTH],
	['llama.feed_forward_length', UINT, HIDDEN],
	['llama.block_count', UINT, BLOCKS],
	['llama.attention.head_count', UINT, 2],
	['llama.attention.layer_norm_rms_epsilon', FLOAT, 1e-5],
	['tokenizer.ggml.model', STRING, 'llama'],
	['tokenizer.ggml.tokens', listOf(STRING), TOKENS.map(([piece]) => piece)],
	['tokenizer.ggml.token_type', listOf(INT), TOKENS.map(([, kind]) => kind)],
	['tokenizer.chat_template', STRING, TEMPLATE],
];

const one = () => 1;
const faint = (index) => Math.sin(index) / 1000;

const BLOCK_TENSORS = [
	['attn_norm', [WIDTH], one],
	...['q', 'k', 'v', 'output'].map((part) => [`attn_${part}`, [WIDTH, WIDTH], faint]),
	['ffn_norm', [WIDTH], one],
	['ffn_gate', [WIDTH, HIDDEN], faint],
	['ffn_up', [WIDTH, HIDDEN], faint],
	['ffn_down', [HIDDEN, WIDTH], faint],
];

// Each is its name, its shape and the weight at an index.
const TENSORS = [
	['token_embd', [WIDTH, TOKENS.length], one],
	['output_norm', [WIDTH], one],
	['output', [WIDTH, TOKENS.length], (index) => TOKENS[Math.floor(index / WIDTH)][2] / WIDTH],
	...Array.from({ length: BLOCKS }, (_, block) =>
		BLOCK_TENSORS.map(([name, ...rest]) => [`blk.${block}.${name}`, ...rest]),
	).flat(),
];

function tinyModel() {
	const header = [Buffer.from('GGUF'), u32(3), u64(TENSORS.length), u64(METADATA.length)];
	for (const [key, type, value] of METADATA)
		header.push(text(key), u32(type.code), type.write(value));

	const weights = [];
	let offset = 0;
	for (const [name, shape, weightAt] of TENSORS) {
		header.push(text(`${name}.weight`), u32(shape.length), ...shape.map(u64), u32(0), u64(offset));
		const length = shape.reduce((product, size) => product * size);
		weights.push(bytesOf(Float32Array.from({ length }, (_, index) => weightAt(index))));
		offset += 4 * length;
	}
	const headerBytes = Buffer.concat(header).length;
	return Buffer.concat([...header, Buffer.alloc(-headerBytes & (ALIGNMENT - 1)), ...weights]);
}

module.exports = { KNOWN_TEXT, tinyModel };
